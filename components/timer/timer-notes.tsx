import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { LocationHint } from '@/components/common/location-hint';
import { Tappable } from '@/components/common/tappable';
import { TextField } from '@/components/forms/text-field';
import { PlaceNameField } from '@/components/sessions/place-name-field';
import { openSession } from '@/components/sessions/session-row';
import { space } from '@/constants/tokens';
import type { LoggedSession } from '@/domain/records';
import { SECOND_MS } from '@/domain/time-units';
import type { ActiveTimer } from '@/domain/timer/state';
import { useRecord, useSessionLog } from '@/hooks/records';
import { useLocationObstacle } from '@/hooks/use-location-obstacle';
import { useTimerActions } from '@/hooks/use-timer';
import { useEachSecond } from '@/hooks/use-timer-clock';
import { FIX_LIMIT_SECONDS } from '@/services/location';

/** The project's last note, and while the timer is on, this session's notes and place. */
export function TimerNotes({ projectId, timer }: { projectId: string; timer?: ActiveTimer }) {
  const noted = useSessionLog()(projectId).findLast(({ noteStart }) => noteStart.trim() !== '');
  if (!noted && !timer) return null;
  return (
    <Card>
      {noted && <LastNote session={noted} />}
      {timer && <SessionFields key={timer.sessionId} timer={timer} />}
    </Card>
  );
}

function LastNote({ session: { id, noteStart } }: { session: LoggedSession }) {
  const notes = useRecord('sessions', id)?.notes ?? noteStart;
  return (
    <Tappable accessibilityHint="Opens that session" onPress={() => openSession(id)} style={styles.note}>
      <AppText variant="label">Last time</AppText>
      <AppText numberOfLines={6}>{notes.trim()}</AppText>
    </Tappable>
  );
}

function SessionFields({ timer }: { timer: ActiveTimer }) {
  const { type } = useTimerActions();
  // The stored text arrives after the keystroke, which would move the caret.
  const [typed, setTyped] = useState({ notes: timer.notes, placeName: timer.placeName });
  const change = (text: Partial<typeof typed>) => {
    setTyped({ ...typed, ...text });
    type({ ...typed, ...text, sessionId: timer.sessionId });
  };
  const obstacle = useLocationObstacle();
  const waited = useEachSecond((now) => now - timer.startedAt > FIX_LIMIT_SECONDS * SECOND_MS, !timer.fix);
  const noFixComing = !timer.fix && (obstacle !== null || waited);

  return (
    <>
      <TextField
        label="Notes"
        placeholder="Jot as you go"
        multiline
        value={typed.notes}
        onChangeText={(notes) => change({ notes })}
      />
      {(noFixComing || typed.placeName !== '') && (
        <PlaceNameField value={typed.placeName} onChange={(placeName) => change({ placeName })} />
      )}
      {obstacle && <LocationHint obstacle={obstacle} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.xs + space.xxs },
});
