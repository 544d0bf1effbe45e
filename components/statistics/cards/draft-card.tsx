import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/common/callout';
import { Card } from '@/components/common/card';
import { DraftOffers } from '@/components/drafts/draft-offers';
import { ProgressLine } from '@/components/projects/progress-line';
import { space } from '@/constants/tokens';
import type { DraftedProject } from '@/domain/drafts/drafts';
import { useAccessGate } from '@/hooks/use-access-gate';

import { Explanation, FigureButton, useOpenFigure } from '../explanation';
import { FigureLines } from '../figure-lines';
import type { ProjectSource } from '../figures/figure';
import type { FigureLayout } from '../figures/overview-groups';
import { verdictWording } from '../figures/verdict-wording';
import { VerdictLine } from '../note';

interface Props {
  project: DraftedProject;
  source: ProjectSource;
  layout: FigureLayout;
  /** The card's main button. */
  children: ReactNode;
}

/** Overview's top card under All: the current draft's progress, verdict and target for today. */
export function DraftCard({
  project,
  source: { statistics, calendar },
  layout: { figures, lead, lines },
  children,
}: Props) {
  const [openKey, onToggle] = useOpenFigure();
  const gated = useAccessGate();
  const edit = gated(() => router.push({ pathname: '/project-form', params: { id: project.id } }));
  const verdict = verdictWording(statistics.project, calendar.today);
  return (
    <Card testID="card-on-track" style={styles.card}>
      {lead ? (
        <View>
          <FigureButton figureKey={lead} open={openKey !== null} onToggle={onToggle}>
            <ProgressLine project={project} large />
          </FigureButton>
          {openKey !== null && <Explanation text={figures[lead]!.explanation} filter="all" />}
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
      {verdict && <VerdictLine {...verdict} />}
      {statistics.project.verdict.kind === 'noTarget' && (
        <Callout message="Set a target to see when you will finish" onPress={edit} />
      )}
      {lines.length > 0 && <FigureLines figures={figures} lines={lines} filter="all" style={styles.plan} />}
      <DraftOffers project={project} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md },
  plan: { marginVertical: -space.sm },
});
