export { RootLayout as default } from '@/root/root-layout';
export { CrashScreen as ErrorBoundary } from '@/screens/crash';
