export { SignOutButton } from './components/SignOutButton.js';
