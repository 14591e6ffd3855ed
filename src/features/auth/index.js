export { getAuthErrorMessage } from './authErrors.js';
export {
  createLinkSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  passwordSchema,
} from './authSchemas.js';
export { CredentialsFields } from './components/CredentialsFields.js';
export { showSignOutError, SwitchAccountButton } from './components/SwitchAccountButton.js';
export { VerifyEmailCard } from './components/VerifyEmailCard.js';
