import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { color, phaseLook, space } from '@/constants/tokens';
import type { DraftedProject } from '@/domain/drafts/drafts';
import { PHASE_NAMES, type Phase } from '@/domain/phases';
import { keptFindingsOf, type Finding } from '@/domain/statistics/findings';
import { useTally } from '@/hooks/use-statistics';

import { FigureLines } from '../figure-lines';
import type { ProjectSource } from '../figures/figure';
import { draftSummary } from '../figures/goal-figures';
import type { FigureLayout } from '../figures/overview-groups';
import { verdictWording } from '../figures/verdict-wording';
import { Note } from '../note';
import { findingIcon, findingWording } from './pace-wording';

interface Props {
  project: DraftedProject;
  source: ProjectSource;
  phase: Phase;
  layout: FigureLayout;
  onShowDraft: () => void;
  /** The card's main button. */
  children: ReactNode;
}

/** Overview's top card under a phase: its work in its own measure. */
export function PhaseCard({ project, source, phase, layout, onShowDraft, children }: Props) {
  const [finding] = keptFindingsOf(useTally(project))[phase].findings;
  const verdict = verdictWording(source.statistics.project, source.calendar.today);
  return (
    <Card testID="card-phase" style={styles.card}>
      {layout.lead ? (
        <FigureLines {...layout} filter={phase} style={styles.figures} ruled={false} />
      ) : (
        <View style={styles.empty}>
          <AppText variant="title">No {PHASE_NAMES[phase].toLowerCase()} yet</AppText>
          <AppText variant="caption">Its figures start with your first session.</AppText>
        </View>
      )}
      {finding && <FindingLink finding={finding} projectId={project.id} />}
      {children}
      <Tappable
        testID="draft-line"
        accessibilityHint="Shows all phases"
        onPress={onShowDraft}
        style={styles.draft}
      >
        <AppText variant="caption" style={styles.progress}>
          {draftSummary(source)}
        </AppText>
        <AppText variant="caption" style={styles.verdict}>
          {verdict?.brief}
        </AppText>
        <Icon name="chevron-forward" size={14} color={color.secondary} />
      </Tappable>
    </Card>
  );
}

function FindingLink({ finding, projectId }: { finding: Finding; projectId: string }) {
  const { text, tint } = phaseLook[finding.phase];
  const params = { id: projectId, period: 'all', factor: finding.factor };
  return (
    <Tappable
      role="link"
      testID="finding"
      onPress={() => router.replace({ pathname: '/project/[id]/statistics', params })}
    >
      <Note linked icon={findingIcon(finding)} text={text} tint={tint} {...findingWording(finding)} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingBottom: space.xxs },
  figures: { marginBottom: -space.xs },
  empty: { paddingTop: space.sm },
  draft: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: -space.sm - space.xxs },
  progress: { flexGrow: 1, flexShrink: 1 },
  verdict: { flexShrink: 1, textAlign: 'right' },
});
