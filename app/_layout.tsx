export { TroubleScreen as ErrorBoundary } from '@/components/common/trouble-screen';
export { AppRoot as default } from '@/components/shell/app-root';
