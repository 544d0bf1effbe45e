import { toast } from 'sonner-native';

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** For writes outside a form, which have nowhere else to show a failure. */
export function reportFailure(work: Promise<unknown>): void {
  work.catch((error: unknown) => toast.error('That was not saved', { description: messageOf(error) }));
}
