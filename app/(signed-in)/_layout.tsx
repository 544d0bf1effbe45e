export { SignedInStack as default } from '@/components/shell/signed-in-stack';

// A screen opened by its address still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
