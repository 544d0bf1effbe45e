import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { ProgressBar } from '@/components/common/progress-bar';
import { Row } from '@/components/common/row';
import { shieldTap } from '@/components/common/tap-shield';
import { Tappable } from '@/components/common/tappable';
import { TaskCard } from '@/components/tasks/task-group';
import { color, space } from '@/constants/tokens';
import { formatCount } from '@/domain/format';
import type { Project, Task } from '@/domain/records';
import type { TodayStatistics } from '@/domain/statistics/today-statistics';
import { dayProgressOf } from '@/domain/today/progress';

interface Props {
  project: Project;
  today: TodayStatistics<unknown>;
  tasks: Task[];
}

/** A project's day: words against its goal, its streak, and its tasks that are due. */
export function ProjectToday({ project, today, tasks }: Props) {
  const progress = dayProgressOf(project, today);
  if (!progress && tasks.length === 0) return null;
  return (
    <TaskCard tasks={tasks}>
      <Tappable
        testID="today-project"
        role="link"
        onPress={(event) => {
          shieldTap(event);
          router.push({ pathname: '/project/[id]', params: { id: project.id } });
        }}
        style={styles.head}
      >
        <Row>
          <AppText variant="heading" role="heading" fill>
            {project.title}
          </AppText>
          {today.streak > 0 && <Streak days={today.streak} />}
        </Row>
        {progress && progress.percent !== null && <ProgressBar percent={progress.percent} />}
        {progress && (
          <Row wrap style={styles.figures}>
            <AppText variant="strong">{progress.words}</AppText>
            {progress.addedAndCut && <AppText variant="caption">{progress.addedAndCut}</AppText>}
          </Row>
        )}
      </Tappable>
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
  head: { gap: space.sm, padding: space.lg },
  figures: { justifyContent: 'space-between', alignItems: 'baseline' },
});
