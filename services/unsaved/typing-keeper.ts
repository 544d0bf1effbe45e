import { hasKey, withTyping, type UnsavedForm, type FormKey } from '@/domain/forms/unsaved';

import type { Store } from '../database/store';
import { changeRecords, type RecordWriter } from '../database/write';
import { throttle } from '../throttle';
import { discardUnsaved, UNSAVED, removeUnsaved, writeTimerTyping, writeTyping } from './unsaved-forms';

interface Options {
  /** The unsaved form is the timer's, and so is there with or without typing. */
  timed: boolean;
  report(write: Promise<void>): void;
  /** Changes the unsaved forms that screens see, ahead of the database. */
  show(change: (forms: UnsavedForm[]) => UnsavedForm[]): void;
}

/** Stores one open form's typing. */
export function typingKeeper(store: Store, key: FormKey, { timed, report, show }: Options) {
  /** Null is a form that is back as it opened, and undefined one that was never touched. */
  let latest: UnsavedForm['typed'] | null | undefined;
  let stopped = false;
  const writes = throttle((typed: UnsavedForm['typed'] | null) => {
    if (stopped) return;
    if (timed) report(writeTimerTyping(store, key, typed ?? {}));
    else report(typed ? writeTyping(store, key, typed) : removeUnsaved(store, key));
  });

  /** A write that came after the unsaved form's removal would bring it back. */
  async function endWith<T>(removal: () => Promise<T>): Promise<T> {
    stopped = true;
    try {
      return await removal();
    } catch (error) {
      stopped = false;
      if (latest !== undefined) writes.keep(latest);
      writes.flush();
      throw error;
    }
  }

  return {
    keep(typed: UnsavedForm['typed'] | null) {
      latest = typed;
      writes.keep(typed);
    },
    flush: writes.flush,
    /** Lets the other screens see what is left. */
    close() {
      writes.flush();
      const typed = latest;
      if (typed === undefined || stopped) return;
      show((forms) => (timed && !forms.some(hasKey(key)) ? forms : withTyping(forms, key, typed)));
      report(store.invalidate(UNSAVED));
    },
    discard() {
      show((forms) => forms.filter((unsaved) => !hasKey(key)(unsaved)));
      return endWith(() => discardUnsaved(store, key));
    },
    /** The unsaved form goes in the transaction that stores the work, so a kill leaves exactly one of them. */
    save: (work: (writer: RecordWriter) => Promise<void>) =>
      endWith(() =>
        changeRecords(store, async (writer) => {
          await work(writer);
          await removeUnsaved(writer.transaction, key);
          await writer.transaction.invalidate(UNSAVED);
        }),
      ),
  };
}
