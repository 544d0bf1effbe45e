export { SupportSheet as default } from '@/components/support/support-sheet';
