export { CrashScreen as ErrorBoundary } from '../navigation/crash-screen.tsx';
export { RootLayout as default } from '../navigation/root-layout.tsx';

export const unstable_settings = { anchor: '(tabs)' };
