export { UnsyncedScreen as default } from '@/components/account/unsynced-screen';
