export { FailedChangesScreen as default } from '@/components/sync/failed-changes-screen';
