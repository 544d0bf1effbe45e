import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import type { PhaseFilter } from '@/domain/phases';
import type { Project } from '@/domain/records';
import { useContentWidth } from '@/hooks/use-content-width';
import { useProjectStatistics } from '@/hooks/use-statistics';

import { FigureGrid } from './figure-grid';
import { phaseGroups, wholeProjectGroups, type FigureGroup } from './figures/overview-groups';
import { GroupHeading } from './group-heading';

export function OverviewFigures({ project, filter }: { project: Project; filter: PhaseFilter }) {
  const statistics = useProjectStatistics(project);
  const calendar = useCalendar();
  const source = useMemo(() => ({ statistics, goals: project, calendar }), [statistics, project, calendar]);
  const [width, onLayout] = useContentWidth();
  return (
    <View onLayout={onLayout} style={styles.groups}>
      <Groups groups={phaseGroups({ ...source, filter })} filter={filter} width={width} />
      <Groups groups={wholeProjectGroups(source)} filter="all" width={width} />
    </View>
  );
}

function Groups({ groups, filter, width }: { groups: FigureGroup[]; filter: PhaseFilter; width: number }) {
  // Keyed by position, so that a filter with another order reuses the tiles instead of building new ones.
  return groups.map(({ title, scope, figures }, position) => (
    <Fragment key={position}>
      <GroupHeading title={title} scope={scope} />
      <FigureGrid figures={figures} filter={filter} width={width} />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  groups: { gap: space.md },
});
