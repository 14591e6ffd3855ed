export { SignOutButton } from './components/SignOutButton.js';
export { useSignOut } from './useSignOut.js';
