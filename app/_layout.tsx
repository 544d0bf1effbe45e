export { ErrorScreen as ErrorBoundary } from '@/components/common/error-screen';
export { AppRoot as default } from '@/components/shell/app-root';
