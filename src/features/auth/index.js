export { getAuthErrorMessage } from './authErrors.js';
export { MIN_PASSWORD_LENGTH, newPasswordSchema } from './authSchemas.js';
export { VerifyEmailCard } from './components/VerifyEmailCard.js';
