import type { Refusal } from '@/domain/wire/sync';

export type Failure =
  | { kind: 'timeout' }
  | { kind: 'unreachable' }
  /** A 429, a 5xx, or an answer that is not the backend's, such as a hotel network's sign-in page. */
  | { kind: 'unavailable' }
  | { kind: 'unauthorised' }
  /** Sending the same again cannot help. `rows` names the changes at fault in a sync. */
  | { kind: 'refused'; status: number; rows: Refusal[] };

/** What every call rejects with. The message is fit to show. */
export class BackendError extends Error {
  constructor(
    readonly failure: Failure,
    message: string,
  ) {
    super(message);
  }
}

export function failureOf(error: unknown): Failure | undefined {
  return error instanceof BackendError ? error.failure : undefined;
}
