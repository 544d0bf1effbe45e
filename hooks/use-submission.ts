import { useRef, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { onFailure } from './failures';

export interface Submission {
  submit: () => void;
  busy: boolean;
  failure?: string;
  /** Counts the tries that stopped at a mistake in a field. */
  refusals?: number;
}

/** Most saves end sooner than this, and drawing a spinner would only hold them up. */
const BUSY_AFTER_MS = 150;

/** Submits a form once at a time. A failure is shown beside the button, and the input stays. */
export function useSubmission<Typed extends FieldValues, Read>(
  form: UseFormReturn<Typed, unknown, Read>,
  save: (value: Read) => Promise<void>,
): Submission {
  const { errors } = useFormState({ control: form.control });
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [refusals, setRefusals] = useState(0);

  const fail = onFailure((message) => form.setError('root', { message }));

  const submit = async () => {
    if (underWay.current) return;
    underWay.current = true;
    const slow = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    await form.handleSubmit(
      (value) => save(value).catch(fail),
      () => setRefusals((count) => count + 1),
    )();
    clearTimeout(slow);
    setBusy(false);
    underWay.current = false;
  };

  const hasMistakes = refusals > 0 && Object.keys(errors).some((field) => field !== 'root');
  const failure = errors.root?.message ?? (hasMistakes ? 'Check the fields marked in red.' : undefined);
  return { submit, busy, failure, refusals };
}
