import { Button } from '@/components/common/button';
import { Callout } from '@/components/common/callout';
import type { Submission } from '@/hooks/use-submission';

export interface SubmitProps {
  action: string;
  submission: Submission;
  destructive?: boolean;
}

/** A form's main button, under the reason why it last failed. */
export function SubmitButton({ action, submission: { submit, busy, failure }, destructive }: SubmitProps) {
  return (
    <>
      {failure !== undefined && <Callout tone="error" message={failure} />}
      <Button label={action} tone={destructive ? 'destructive' : 'primary'} busy={busy} onPress={submit} />
    </>
  );
}
