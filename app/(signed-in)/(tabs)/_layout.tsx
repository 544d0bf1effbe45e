export { MainTabs as default } from '@/components/shell/main-tabs';
