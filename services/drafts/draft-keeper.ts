import { isDraftOf, withTyping, type Draft, type DraftKey } from '@/domain/forms/draft';

import type { Store } from '../database/store';
import { changeRecords, type RecordWriter } from '../database/write';
import { discardDraft, DRAFTS, removeDraft, writeTimerTyping, writeTyping } from './drafts';

export const WRITE_INTERVAL_MS = 300;

interface Options {
  /** The draft is the timer's, and so is there with or without typing. */
  timed: boolean;
  report(write: Promise<void>): void;
  /** Changes the drafts that screens see, ahead of the database. */
  show(change: (drafts: Draft[]) => Draft[]): void;
}

/** Stores one open form's typing: the first keystroke at once, then at most one write in each interval. */
export function draftKeeper(store: Store, key: DraftKey, { timed, report, show }: Options) {
  /** Null is a form that is back as it opened, and undefined one that was never touched. */
  let latest: Draft['typed'] | null | undefined;
  let unwritten = false;
  let interval: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function flush() {
    clearTimeout(interval);
    interval = undefined;
    if (!unwritten || stopped) return;
    if (timed) report(writeTimerTyping(store, key, latest ?? {}));
    else report(latest ? writeTyping(store, key, latest) : removeDraft(store, key));
    unwritten = false;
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
    keep(typed: Draft['typed'] | null) {
      latest = typed;
      unwritten = true;
      if (interval === undefined) flush();
    },
    flush,
    /** Lets the other screens see what is left. */
    close() {
      flush();
      const typed = latest;
      if (typed === undefined || stopped) return;
      show((drafts) => (timed && !drafts.some(isDraftOf(key)) ? drafts : withTyping(drafts, key, typed)));
      report(store.invalidate(DRAFTS));
    },
    discard() {
      show((drafts) => drafts.filter((draft) => !isDraftOf(key)(draft)));
      return endWith(() => discardDraft(store, key));
    },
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
