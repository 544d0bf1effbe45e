import type { DraftKey } from '@/domain/forms/draft';

import type { Store } from './database/store';
import { changeRecords, type RecordWriter } from './database/write';
import { discardDraft, DRAFTS, removeDraft, writeTimerTyping, writeTyping } from './drafts';

export const WRITE_INTERVAL_MS = 300;

/** Stores one open form's typing: the first keystroke at once, then at most one write in each interval. */
export function draftKeeper(
  store: Store,
  key: DraftKey,
  timed: boolean,
  report: (write: Promise<void>) => void,
) {
  /** Null is a form that is back as it opened. */
  let unwritten: object | null | undefined;
  let interval: ReturnType<typeof setTimeout> | undefined;
  let written = false;
  let stopped = false;

  function flush() {
    clearTimeout(interval);
    interval = undefined;
    if (unwritten === undefined || stopped) return;
    if (timed) report(writeTimerTyping(store, key, unwritten ?? {}));
    else report(unwritten ? writeTyping(store, key, unwritten) : removeDraft(store, key));
    unwritten = undefined;
    written = true;
    interval = setTimeout(flush, WRITE_INTERVAL_MS);
  }

  /** A write that came after the draft's removal would bring it back. */
  async function endWith<T>(removal: () => Promise<T>): Promise<T> {
    stopped = true;
    try {
      return await removal();
    } catch (error) {
      stopped = false;
      flush();
      throw error;
    }
  }

  return {
    keep(typed: object | null) {
      unwritten = typed;
      if (interval === undefined) flush();
    },
    flush,
    /** Lets the other screens see what is left. */
    close() {
      flush();
      if (written && !stopped) report(store.invalidate(DRAFTS));
    },
    discard: () => endWith(() => discardDraft(store, key)),
    /** The draft goes in the transaction that stores the work, so a kill leaves exactly one of them. */
    save: (work: (writer: RecordWriter) => Promise<void>) =>
      endWith(() =>
        changeRecords(store, async (writer) => {
          await work(writer);
          await removeDraft(writer.transaction, key);
          await writer.transaction.invalidate(DRAFTS);
        }),
      ),
  };
}
