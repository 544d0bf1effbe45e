export { DeleteAccountSheet as default } from '@/components/account/delete-account-sheet';
