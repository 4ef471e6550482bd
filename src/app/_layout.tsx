import '../global.css';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';
export { RootLayout as default } from '@/components/shell/root-layout';
