import { router } from 'expo-router';

import { useSignIn } from '@/contexts/sign-in-context';

import { goBack } from './navigation';

/** `goBack` for a screen that also opens before sign-in, when there is no Today to fall back on. */
export function useGoBack(): () => void {
  const { signIn } = useSignIn();
  return () => (signIn || router.canGoBack() ? goBack() : router.replace('/welcome'));
}
