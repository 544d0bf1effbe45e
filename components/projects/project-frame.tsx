import { Navigator, router, Slot, useLocalSearchParams } from 'expo-router';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { IconButton } from '@/components/common/button';
import { NotFoundScreen } from '@/components/common/not-found-screen';
import { Page } from '@/components/common/page';
import { Tappable } from '@/components/common/tappable';
import { color, line } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { KeptStateProvider } from '@/contexts/kept-state';
import { dayOfIso, type Day } from '@/domain/calendar';
import { currentDraftOf, type DraftedProject } from '@/domain/drafts/drafts';
import { draftName } from '@/domain/drafts/wording';
import { capitalise, formatDate } from '@/domain/format';
import { readPhaseFilter, type PhaseFilter } from '@/domain/phases';
import { goBack } from '@/hooks/navigation';
import { useProject } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';

import { PhaseFilterBar } from './phase-filter';

const TABS = [
  { label: 'Overview', route: 'index', pathname: '/project/[id]' },
  { label: 'Sessions', route: 'sessions', pathname: '/project/[id]/sessions' },
  { label: 'Statistics', route: 'statistics', pathname: '/project/[id]/statistics' },
] as const;

export interface ProjectTabProps {
  project: DraftedProject;
  filter: PhaseFilter;
  onFilter: (filter: PhaseFilter) => void;
}

const TabProps = createContext<ProjectTabProps | null>(null);

export const useProjectTab = () => use(TabProps)!;

export function ProjectLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <KeptStateProvider key={id}>
      <Navigator>
        <NavigatorContent>
          <ProjectFrame id={id} />
        </NavigatorContent>
      </Navigator>
    </KeptStateProvider>
  );
}

/** The router's wrapper throws if it renders without its navigator, so it stays above any state of ours. */
function NavigatorContent({ children }: { children: ReactNode }) {
  const { NavigationContent } = Navigator.useContext();
  return <NavigationContent>{children}</NavigationContent>;
}

/** "Draft 2 · due 29 Jan". A project in its first draft gives its status instead. */
function subtitleOf(project: DraftedProject, today: Day): string {
  const draft = currentDraftOf(project);
  const parts = [
    (project.status !== 'active' || draft.number === 1) && capitalise(project.status),
    draft.number > 1 && draftName(draft),
    draft.deadline !== null && `due ${formatDate(dayOfIso(draft.deadline), today)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The header, the tabs and the phase filter, which stay mounted while the tabs come and go. */
function ProjectFrame({ id }: { id: string }) {
  const { state } = Navigator.useContext();
  const { name: shown, params } = state.routes[state.index]!;
  const project = useProject(id);
  // A link may name the phase. It stays out of the route after that, as a change there renders every navigator.
  const [filter, onFilter] = useState(readPhaseFilter((params as { phase?: string } | undefined)?.phase));
  const { today } = useCalendar();
  const gated = useAccessGate();
  if (!project) return <NotFoundScreen what="project" />;

  const edit = gated(() => router.push({ pathname: '/project-form', params: { id } }));
  const tabs = (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ label, route, pathname }) => (
        <Tappable
          key={label}
          role="tab"
          aria-selected={route === shown}
          onPress={() => route !== shown && router.replace({ pathname, params: { id } })}
          style={[styles.tab, route === shown && styles.currentTab]}
        >
          <AppText variant="strong" color={route === shown ? color.brandDark : color.secondary}>
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );

  return (
    <Page
      title={project.title}
      subtitle={subtitleOf(project, today)}
      onBack={goBack}
      actions={<IconButton label="Edit project" icon="create-outline" onPress={edit} />}
      tabs={tabs}
    >
      <PhaseFilterBar value={filter} onChange={onFilter} />
      <TabProps value={{ project, filter, onFilter }}>
        <Slot />
      </TabProps>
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
