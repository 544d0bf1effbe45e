import { useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { messageOf } from './failures';

/** Submits a form once at a time. A failure is shown beside the button, and the input stays. */
export function useSubmission<Typed extends FieldValues, Read>(
  form: UseFormReturn<Typed, unknown, Read>,
  save: (value: Read) => Promise<void>,
) {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const underWay = useRef(false);

  const submit = async () => {
    if (underWay.current) return;
    underWay.current = true;
    await form.handleSubmit((value) =>
      save(value).catch((error: unknown) => form.setError('root', { message: messageOf(error) })),
    )();
    underWay.current = false;
  };

  const hasMistakes = Object.keys(errors).some((field) => field !== 'root');
  const failure = errors.root?.message ?? (hasMistakes ? 'Check the fields marked in red.' : undefined);
  return { submit, busy: isSubmitting, failure };
}
