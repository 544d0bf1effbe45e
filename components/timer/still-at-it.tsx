import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Callout } from '@/components/common/callout';
import { Card } from '@/components/common/card';
import { color, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { formatDuration } from '@/domain/format';
import { likelyStop } from '@/domain/timer/corrections';
import { elapsedSeconds, stoppedAt, type ActiveTimer } from '@/domain/timer/state';
import { describeMoment } from '@/domain/timer/wording';
import { useSetting } from '@/hooks/records';
import { showTimer, useTimerActions } from '@/hooks/use-timer';
import { useMayBeForgotten } from '@/hooks/use-timer-clock';
import { TIMER } from '@/services/timer/timer';

import { AnswerPair, TimeQuestion } from './time-question';

/** Leads from another screen to the question. */
export function ForgottenTimerNotice() {
  return (
    useMayBeForgotten(useSetting(TIMER)) && (
      <Callout tone="caution" message="The timer is still on. Are you still at it?" onPress={showTimer} />
    )
  );
}

interface Props {
  timer: ActiveTimer;
  /** Hears of the time under "Stopped at", so that Finish can take it too. */
  onStopAt: (instant?: number) => void;
}

/** It sits above the clock and blocks nothing, since the writer may well be in mid-sentence. */
export function StillAtIt(props: Props) {
  return useMayBeForgotten(props.timer) && <Question {...props} />;
}

function Question({ timer, onStopAt }: Props) {
  const store = useStore();
  const calendar = useCalendar();
  const { keepGoing, finishAt } = useTimerActions();
  const [suggestion, setSuggestion] = useState<number>();
  const { pauseStartedAt, startedAt } = timer;
  useEffect(() => {
    onStopAt(suggestion);
    return () => onStopAt(undefined);
  }, [onStopAt, suggestion]);

  const lengthUntil = (instant: number) =>
    instant > startedAt
      ? `That makes ${formatDuration(elapsedSeconds(stoppedAt(timer, instant), instant))}.`
      : undefined;

  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        Still at it?
      </AppText>
      <AppText color={color.secondary}>
        {pauseStartedAt === null
          ? `The timer has been on since ${describeMoment(startedAt, calendar)}.`
          : `The timer has been paused since ${describeMoment(pauseStartedAt, calendar)}.`}
      </AppText>
      {suggestion === undefined ? (
        <AnswerPair
          decline="Yes, keep going"
          onDecline={keepGoing}
          accept="I stopped earlier"
          onAccept={() => setSuggestion(likelyStop(timer, store.now()))}
        />
      ) : (
        <TimeQuestion
          label="Stopped at"
          action="Finish then"
          suggestion={suggestion}
          hintFor={lengthUntil}
          onChange={onStopAt}
          onAccept={finishAt}
          onCancel={() => setSuggestion(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, borderColor: color.cautionMark },
});
