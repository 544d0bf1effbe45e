import { router, Slot, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { IconButton } from '@/components/common/button';
import { NotFoundScreen } from '@/components/common/not-found-screen';
import { Page } from '@/components/common/page';
import { Tappable } from '@/components/common/tappable';
import { color, line } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { KeptStateProvider } from '@/contexts/kept-state';
import { dayOfIso } from '@/domain/calendar';
import { capitalise, formatDate } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import type { DraftedProject } from '@/domain/drafts/drafts';
import type { Project } from '@/domain/records';
import { goBack } from '@/hooks/navigation';
import { useProject } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { phaseParam, usePhaseFilter } from '@/hooks/use-project-route';

import { PhaseFilterBar } from './phase-filter';

const TABS = [
  { label: 'Overview', pathname: '/project/[id]' },
  { label: 'Sessions', pathname: '/project/[id]/sessions' },
  { label: 'Statistics', pathname: '/project/[id]/statistics' },
] as const;

export interface ProjectTabProps {
  project: DraftedProject;
  filter: PhaseFilter;
  onFilter: (filter: PhaseFilter) => void;
}

interface Props {
  tab: (typeof TABS)[number]['label'];
  content: ComponentType<ProjectTabProps>;
}

/** Stays mounted while the project's tabs come and go. */
export function ProjectLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <KeptStateProvider key={id}>
      <Slot />
    </KeptStateProvider>
  );
}

/** What a project's three tabs share: the header, the tabs and the phase filter. */
export function ProjectFrame({ tab, content: Content }: Props) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useProject(id);
  const [filter, setFilter] = usePhaseFilter();
  const { today } = useCalendar();
  const gated = useAccessGate();
  if (!project) return <NotFoundScreen what="project" />;

  const due = project.deadline === null ? '' : ` · due ${formatDate(dayOfIso(project.deadline), today)}`;
  const edit = gated(() => router.push({ pathname: '/project-form', params: { id } }));
  const tabs = (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ label, pathname }) => (
        <Tappable
          key={label}
          role="tab"
          aria-selected={label === tab}
          onPress={() =>
            label !== tab && router.replace({ pathname, params: { id, phase: phaseParam(filter) } })
          }
          style={[styles.tab, label === tab && styles.currentTab]}
        >
          <AppText variant="strong" color={label === tab ? color.brandDark : color.secondary}>
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );

  return (
    <Page
      title={project.title}
      subtitle={capitalise(project.status) + due}
      onBack={goBack}
      actions={<IconButton label="Edit project" icon="create-outline" onPress={edit} />}
      tabs={tabs}
    >
      <PhaseFilterBar value={filter} onChange={setFilter} />
      <Content project={project} filter={filter} onFilter={setFilter} />
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: line.thick,
    borderColor: color.clear,
  },
  currentTab: { borderColor: color.brand },
});
