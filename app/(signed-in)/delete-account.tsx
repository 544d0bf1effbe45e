export { DeleteAccountSheet as default } from '@/components/auth/delete-account-sheet';
