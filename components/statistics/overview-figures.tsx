import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/card';
import { space } from '@/constants/tokens';
import type { PhaseFilter } from '@/domain/phases';

import { CardHeading } from './cards/chart-card';
import { scopeOf } from './cards/wording';
import { FigureLines } from './figure-lines';
import type { ProjectSource } from './figures/figure';
import { finishGroup, phaseGroups, type FigureGroup } from './figures/overview-groups';

export function OverviewFigures({ source, filter }: { source: ProjectSource; filter: PhaseFilter }) {
  return (
    <>
      {phaseGroups({ ...source, filter }).map((group) => (
        <GroupCard key={group.title} group={group} filter={filter} scope={scopeOf(filter, 'all time')} />
      ))}
      <GroupCard group={finishGroup(source)} filter="all" scope="Whole project" />
    </>
  );
}

function GroupCard({ group, filter, scope }: { group: FigureGroup; filter: PhaseFilter; scope: string }) {
  const { title, icon, ...lines } = group;
  return (
    <Card testID={`card-${title.toLowerCase()}`} style={styles.card}>
      <CardHeading title={title} subtitle={scope} icon={icon} filter={filter} />
      <FigureLines {...lines} filter={filter} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
});
