import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page, PageBody } from '@/components/common/page';
import { ChoiceField } from '@/components/forms/choice-field';
import { NoProjectsYet } from '@/components/projects/no-projects-yet';
import { PhaseFilterBar } from '@/components/projects/phase-filter';
import { space } from '@/constants/tokens';
import type { PhaseFilter } from '@/domain/phases';
import { usePickableProjects, useProjects, useSessionLog } from '@/hooks/records';

import { StatisticsView } from './statistics-view';

const ALL_PROJECTS = { value: 'all', label: 'All projects' };

/** The bottom bar's Statistics tab. It opens on the project that was worked on last. */
export function StatisticsScreen() {
  const hasProjects = useProjects().length > 0;
  const projects = usePickableProjects();
  const sessionsOf = useSessionLog();
  const [filter, setFilter] = useState<PhaseFilter>('all');
  const [chosenId, choose] = useState<string>();

  if (!hasProjects) {
    return (
      <Page title="Statistics">
        <PageBody>
          <NoProjectsYet message="Log sessions in a project, and see here how you work in each phase." />
        </PageBody>
      </Page>
    );
  }

  const lastWorkedOn = (id: string) => sessionsOf(id).at(-1)?.startAt ?? 0;
  const [latest] = [...projects].sort((a, b) => lastWorkedOn(b.id) - lastWorkedOn(a.id));
  const project = projects.find(({ id }) => id === (chosenId ?? latest?.id)) ?? null;
  const picker = (
    <View style={styles.picker}>
      <ChoiceField
        label="Project"
        labelHidden
        choices={[ALL_PROJECTS, ...projects.map(({ id, title }) => ({ value: id, label: title }))]}
        value={project?.id ?? ALL_PROJECTS.value}
        onChange={choose}
      />
    </View>
  );

  return (
    <Page title="Statistics" tabs={picker}>
      <PhaseFilterBar value={filter} onChange={setFilter} />
      <StatisticsView key={project?.id} project={project} filter={filter} onFilter={setFilter} />
    </Page>
  );
}

const styles = StyleSheet.create({
  picker: { marginTop: -space.sm, paddingBottom: space.md },
});
