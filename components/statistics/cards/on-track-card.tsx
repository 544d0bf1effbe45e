import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/common/callout';
import { Card } from '@/components/common/card';
import { ProgressLine } from '@/components/projects/progress-line';
import { space } from '@/constants/tokens';
import type { Project } from '@/domain/records';
import { useAccessGate } from '@/hooks/use-access-gate';

import { Explanation, FigureButton, useOpenFigure } from '../explanation';
import { FigureLines } from '../figure-lines';
import type { ProjectSource } from '../figures/figure';
import { goalFigures } from '../figures/goal-figures';
import { DEADLINE_KEYS, hasDeadlinePlan } from '../figures/overview-groups';
import { verdictWording } from '../figures/verdict-wording';
import { VerdictLine } from '../verdict';

interface Props {
  project: Project;
  source: ProjectSource;
  /** The card's main button. */
  children: ReactNode;
}

/** Progress, the verdict and today's target: always of the whole project. */
export function OnTrackCard({ project, source, children }: Props) {
  const { statistics, calendar } = source;
  const figures = goalFigures(source);
  const [openKey, onToggle] = useOpenFigure();
  const gated = useAccessGate();
  const edit = gated(() => router.push({ pathname: '/project-form', params: { id: project.id } }));
  const hasTarget = project.targetWords !== null;
  return (
    <Card testID="card-on-track" style={styles.card}>
      {hasTarget ? (
        <View>
          <FigureButton figureKey="progressPercent" open={openKey !== null} onToggle={onToggle}>
            <ProgressLine project={project} large />
          </FigureButton>
          {openKey !== null && <Explanation text={figures.progressPercent.explanation} filter="all" />}
        </View>
      ) : (
        <ProgressLine project={project} large />
      )}
      {statistics.all.totalWords < 0 && (
        <Callout
          tone="caution"
          message="The total is below zero. Set the start count to the words that you began with"
          onPress={edit}
        />
      )}
      {hasTarget ? (
        <VerdictLine {...verdictWording(statistics.project, calendar.today)} />
      ) : (
        <Callout message="Set a target to see when you will finish" onPress={edit} />
      )}
      {hasDeadlinePlan(source) && (
        <View style={styles.plan}>
          <FigureLines figures={figures} lines={[DEADLINE_KEYS]} filter="all" />
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md },
  plan: { marginVertical: -space.sm },
});
