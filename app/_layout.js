export { CrashScreen as ErrorBoundary } from '../src/features/shell/CrashScreen.js';
export { RootLayout as default } from '../src/features/shell/RootLayout.js';
