import { Card } from '@/components/common/card';
import { Page, PageBody } from '@/components/common/page';
import { WaitingDrafts } from '@/components/drafts/waiting-drafts';
import { NoProjectsYet } from '@/components/projects/no-projects-yet';
import { PhaseChoice, ProjectChoice } from '@/components/projects/subject-choices';
import { LogSessionButton } from '@/components/sessions/log-session-button';
import { space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { dayOf } from '@/domain/calendar';
import { formatClockTime, formatDate } from '@/domain/format';
import type { TimerState } from '@/domain/timer';
import { useSetting } from '@/hooks/records';
import { useLastSubject, useTimerActions } from '@/hooks/use-timer';
import { TIMER } from '@/services/timer';

import { ActiveClock, IdleClock } from './clock-card';
import { TimerPlace } from './timer-place';

export function TimerScreen() {
  const timer = useSetting(TIMER);
  const last = useLastSubject();
  const { choose } = useTimerActions();
  const { projectId, phase } = timer.status === 'idle' ? last : timer;

  return (
    <Page title="Timer" subtitle={useStatusLine(timer)}>
      <PageBody keyboardGap={space.xl}>
        <WaitingDrafts />
        {projectId === null ? (
          <NoProjectsYet message="Every session belongs to a project. Create one, then start the clock." />
        ) : (
          <>
            <Card>
              <ProjectChoice value={projectId} onChange={(chosen) => choose({ projectId: chosen })} />
              <PhaseChoice value={phase} onChange={(chosen) => choose({ phase: chosen })} />
            </Card>
            {timer.status === 'idle' ? <IdleClock projectId={projectId} /> : <ActiveClock timer={timer} />}
            {timer.status !== 'idle' && <TimerPlace key={timer.sessionId} timer={timer} />}
            <LogSessionButton tone="plain" />
          </>
        )}
      </PageBody>
    </Page>
  );
}

function useStatusLine(timer: TimerState): string {
  const calendar = useCalendar();
  const { today, timeZone } = calendar;
  if (timer.status === 'idle') return 'Ready when you are';
  const since = timer.pauseStartedAt ?? timer.startedAt;
  const date = dayOf(since, calendar) === today ? '' : `${formatDate(dayOf(since, calendar), today)}, `;
  return `${timer.status === 'paused' ? 'Paused' : 'Running'} since ${date}${formatClockTime(since, timeZone)}`;
}
