export { PrivacySheet as default } from '@/components/settings/privacy-sheet';
