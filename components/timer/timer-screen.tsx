import { useIsFocused } from 'expo-router';
import { Suspense, useState } from 'react';

import { Button } from '@/components/common/button';
import { confirm } from '@/components/common/confirm';
import { Page, PageBody } from '@/components/common/page';
import { UnsavedNotices } from '@/components/unsaved/unsaved-notices';
import { NoProjectsYet } from '@/components/projects/no-projects-yet';
import { SubjectChoices } from '@/components/projects/subject-choices';
import { LogSessionButton } from '@/components/sessions/log-session-button';
import { space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { formatDuration } from '@/domain/format';
import type { ActiveTimer, TimerState } from '@/domain/timer/state';
import { describeMoment } from '@/domain/timer/wording';
import { useSetting } from '@/hooks/records';
import { useLastSubject, useTimerActions } from '@/hooks/use-timer';
import { showElapsed } from '@/services/timer/shown-time';
import { TIMER } from '@/services/timer/timer';

import { ActiveClock, IdleClock } from './clock-card';
import { StillAtIt } from './still-at-it';
import { SwitchQuestion } from './switch-question';
import { TimerNotes } from './timer-notes';

export function TimerScreen() {
  const timer = useSetting(TIMER);
  const last = useLastSubject();
  const { choose } = useTimerActions();
  const [stopAt, setStopAt] = useState<number>();
  const focused = useIsFocused();
  const active = timer.status === 'idle' ? undefined : timer;
  const { projectId, phase } = active?.proposed ?? active ?? last;

  return (
    <Page title="Timer" subtitle={useStatusLine(timer)}>
      <PageBody keyboardGap={space.xl}>
        <UnsavedNotices />
        {active && <StillAtIt timer={active} onStopAt={setStopAt} />}
        {projectId === null ? (
          <NoProjectsYet message="Every session belongs to a project. Create one, then start the clock." />
        ) : (
          <>
            <SubjectChoices
              project={{ value: projectId, onChange: (chosen) => choose({ projectId: chosen }) }}
              phase={{ value: phase, onChange: (chosen) => choose({ phase: chosen }) }}
            />
            {active ? (
              <ActiveClock timer={active} stopAt={stopAt} />
            ) : (
              <IdleClock subject={{ ...last, projectId }} />
            )}
            <Suspense>
              <TimerNotes projectId={active?.projectId ?? projectId} timer={active} />
            </Suspense>
            {active ? <DiscardButton timer={active} /> : <LogSessionButton tone="plain" phase={phase} />}
          </>
        )}
      </PageBody>
      {focused && active?.proposed && <SwitchQuestion timer={active} proposed={active.proposed} />}
    </Page>
  );
}

function DiscardButton({ timer }: { timer: ActiveTimer }) {
  const store = useStore();
  const { discard } = useTimerActions();
  const ask = async () => {
    const time = `The ${formatDuration(showElapsed(store, timer))} on the clock`;
    const message = `${time}${timer.notes.trim() === '' ? '' : ' and your notes'} will not be saved.`;
    if (await confirm({ title: 'Discard this session?', message, accept: 'Discard', decline: 'Keep it' })) {
      discard();
    }
  };
  return <Button label="Discard" tone="danger" onPress={ask} />;
}

function useStatusLine(timer: TimerState): string {
  const calendar = useCalendar();
  if (timer.status === 'idle') return 'Ready when you are';
  const { pauseStartedAt } = timer;
  return pauseStartedAt === null ? 'Running' : `Paused since ${describeMoment(pauseStartedAt, calendar)}`;
}
