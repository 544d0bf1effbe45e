import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { AppState } from 'react-native';
import type { z } from 'zod';

import { useLeaveGuard } from '@/components/forms/use-leave-guard';
import { useStore } from '@/contexts/store-context';
import { changedFields } from '@/domain/forms/changed-fields';
import { findNewForm, hasKey, NEW_RECORD, type FormName } from '@/domain/forms/unsaved';
import { reportFailure } from '@/hooks/failures';
import { useAmendUnsaved, useUnsavedForms } from '@/hooks/use-unsaved';
import { typingKeeper } from '@/services/unsaved/typing-keeper';

interface Options<Values, Read> {
  name: FormName;
  /** The record being edited, or the timer's session. */
  id?: string;
  schema: z.ZodType<Read, Values>;
  /** What the form opens with. Read once. */
  values: Values;
}

/** A form whose typing survives a kill, a reload and a forced sign-out. Never give it a password. */
export function useUnsavedForm<Values extends FieldValues, Read>({
  name,
  id,
  schema,
  values,
}: Options<Values, Read>) {
  const store = useStore();
  const show = useAmendUnsaved();
  const forms = useUnsavedForms();
  const [key] = useState(() => ({
    form: name,
    id: id ?? findNewForm(forms, name, values.projectId)?.id ?? `${NEW_RECORD} ${store.newId()}`,
  }));
  const stored = forms.find(hasKey(key));
  const [{ opened, timed }] = useState({ opened: values, timed: Boolean(stored?.session) });
  const [keeper] = useState(() => typingKeeper(store, key, { timed, report: reportFailure, show }));
  const form = useForm<Values, unknown, Read>({
    resolver: zodResolver(schema),
    // The sheet scrolls to the first error, which need not be in a text field.
    shouldFocusError: false,
    defaultValues: { ...opened, ...stored?.typed } as DefaultValues<Values>,
  });
  // A timed session waits until it is saved or discarded, so leaving its form loses nothing.
  const [restored, setRestored] = useState(stored !== undefined && !timed);
  const [unsaved, setUnsaved] = useState(restored);

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values: typed }) => {
        const changed = changedFields(opened, typed);
        const touched = Object.keys(changed).length > 0;
        // A new record keeps its defaults too, as tomorrow's would be different.
        keeper.keep(touched ? (id === undefined ? { ...typed } : changed) : null);
        setUnsaved(touched && !timed);
      },
    });
    const background = AppState.addEventListener('change', keeper.flush);
    return () => {
      unsubscribe();
      background.remove();
      keeper.close();
    };
  }, [form, id, keeper, opened, timed]);

  const discard = () => reportFailure(keeper.discard());
  const leave = useLeaveGuard(unsaved, discard);

  return {
    form,
    /** It opened on typing from an earlier visit. */
    restored,
    /** Changes records and removes the unsaved form, together. */
    save: keeper.save,
    discard,
    leave,
    /** Empties the form and its unsaved form, and stays. */
    reset() {
      form.reset(opened);
      keeper.keep(null);
      keeper.flush();
      setRestored(false);
      setUnsaved(false);
    },
  };
}
