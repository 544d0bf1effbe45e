import { router } from 'expo-router';
import { toast } from 'sonner-native';

import { SubscriptionNeeded } from '@/services/account/access';

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Handles a failed write: one that needs a subscription leads to the Paywall, and any other is shown. */
export const onFailure = (show: (message: string) => void) => (error: unknown) =>
  error instanceof SubscriptionNeeded ? router.navigate('/paywall') : show(messageOf(error));

/** For writes outside a form, which have nowhere else to show a failure. The same one is shown once. */
export function reportFailure(work: Promise<unknown>): void {
  work.catch(onFailure((description) => toast.error('That was not saved', { id: description, description })));
}
