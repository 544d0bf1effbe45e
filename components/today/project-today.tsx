import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { ProgressBar } from '@/components/common/progress-bar';
import { Row } from '@/components/common/row';
import { shieldTap } from '@/components/common/tap-shield';
import { Tappable } from '@/components/common/tappable';
import { TaskCard } from '@/components/tasks/task-group';
import { StartButton } from '@/components/timer/start-button';
import { color, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import type { DraftedProject } from '@/domain/drafts/drafts';
import { capitalise, formatCount } from '@/domain/format';
import type { Task } from '@/domain/records';
import { streaksOf } from '@/domain/statistics/streaks';
import { projectDayOf } from '@/domain/today/project-day';
import { useRecentWork } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useTimerActions } from '@/hooks/use-timer';
import { useHeldDays } from '@/hooks/use-timer-days';

/** A project's day: its work against its goal, its streak, and its tasks that are due. */
export function ProjectToday({ project, tasks }: { project: DraftedProject; tasks: Task[] }) {
  const { id, title, status } = project;
  const calendar = useCalendar();
  const gated = useAccessGate();
  const timer = useTimerActions();
  const work = useRecentWork()(id);
  const heldDays = useHeldDays()(id);
  const day = projectDayOf(project, work, calendar, tasks.length > 0);
  if (!day && tasks.length === 0) return null;
  const { currentStreak } = streaksOf(work.runs, calendar, heldDays);
  return (
    <TaskCard tasks={tasks}>
      <View testID="today-project" style={day && styles.head}>
        <Tappable
          role="link"
          onPress={(event) => {
            shieldTap(event);
            router.push({ pathname: '/project/[id]', params: { id } });
          }}
          style={styles.link}
        >
          <Row>
            <AppText variant="heading" role="heading" fill>
              {title}
            </AppText>
            {currentStreak > 0 && <Streak days={currentStreak} />}
          </Row>
          {day && day.percent !== null && <ProgressBar percent={day.percent} />}
        </Tappable>
        {day && (
          <Row style={styles.figures}>
            <View style={styles.words}>
              <AppText variant="strong" testID="today-headline">
                {day.headline}
              </AppText>
              {day.details !== '' && <AppText variant="caption">{capitalise(day.details)}</AppText>}
            </View>
            {status !== 'archived' && (
              <StartButton name={title} onPress={gated(() => timer.open({ projectId: id }))} />
            )}
          </Row>
        )}
      </View>
    </TaskCard>
  );
}

function Streak({ days }: { days: number }) {
  const length = formatCount(days, 'day');
  return (
    <Row gap="xs" role="img" aria-label={`Streak of ${length}`}>
      <Icon name="flame" size={14} color={color.cautionMark} />
      <AppText variant="caption">{length}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.md },
  link: { gap: space.sm, padding: space.lg, paddingBottom: space.sm + space.xxs },
  figures: { paddingLeft: space.lg, paddingRight: space.md },
  words: { flex: 1 },
});
