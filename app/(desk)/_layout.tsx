export { DeskStack as default } from '@/components/shell/desk-stack';

// A screen opened by its address still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
