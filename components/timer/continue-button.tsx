import { useFormContext } from 'react-hook-form';

import { Button } from '@/components/common/button';
import { useStore } from '@/contexts/store-context';
import type { SessionInput } from '@/domain/forms/session-form';
import { runToContinue } from '@/domain/timer/corrections';
import { reportFailure } from '@/hooks/failures';
import { useSetting } from '@/hooks/records';
import { showTimer } from '@/hooks/use-timer';
import { useEachSecond } from '@/hooks/use-timer-clock';
import { continueTiming, TIMER } from '@/services/timer/timer';

/** For a Finish that was a slip. What was typed about the session goes back to the timer. */
export function ContinueButton({ session: { id } }: { session: SessionInput }) {
  const store = useStore();
  const timer = useSetting(TIMER);
  const { getValues } = useFormContext();
  const possible = useEachSecond((now) => runToContinue(timer, id, now) !== undefined, true);
  const press = () => reportFailure(continueTiming(store, id, getValues()).then(showTimer));
  return possible && <Button label="Continue timing" icon="play" tone="plain" onPress={press} />;
}
