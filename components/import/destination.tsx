import { useState } from 'react';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { ChoiceField } from '@/components/forms/choice-field';
import { Toggle } from '@/components/forms/toggle';
import { useCalendar } from '@/contexts/calendar-context';
import type { Day } from '@/domain/calendar';
import { formatCount, formatDate } from '@/domain/format';
import { projectTitled, titleOfFile, type Destination } from '@/domain/import/plan';
import type { Reading } from '@/domain/import/read-file';
import { usePickableProjects, useProjects } from '@/hooks/records';

import { ShortList } from './short-list';

/** At first: the project that the sheet was opened for, one named like the file, the only one, or a new one. */
export function useDestination(fileName: string, projectId: string | undefined) {
  const title = titleOfFile(fileName);
  const named = projectTitled(useProjects(), title);
  const pickable = usePickableProjects();
  const id = projectId ?? named?.id ?? (pickable.length === 1 ? pickable[0]!.id : undefined);
  return useState<Destination>({ project: id ? { id } : { title }, addToBusyDays: false });
}

interface Props {
  value: Destination;
  onChange: (value: Destination) => void;
}

const NEW_PROJECT = 'new';

export function ProjectDestination({
  fileName,
  reading,
  value,
  onChange,
}: Props & { fileName: string; reading?: Reading }) {
  const title = titleOfFile(fileName);
  const chosen = 'id' in value.project ? value.project.id : NEW_PROJECT;
  const projects = usePickableProjects(chosen);
  const content = reading?.content;
  if (content && 'histories' in content && content.histories.every((history) => history.title)) return null;

  const choices = projects.map(({ id, title: label }) => ({ value: id, label }));
  if (!projectTitled(projects, title)) choices.push({ value: NEW_PROJECT, label: `New project: ${title}` });
  return (
    <Card>
      <ChoiceField
        label="Project"
        choices={choices}
        value={chosen}
        onChange={(id) => onChange({ ...value, project: id === NEW_PROJECT ? { title } : { id } })}
      />
    </Card>
  );
}

export function BusyDays({ days, value, onChange }: Props & { days: Day[] }) {
  const { today } = useCalendar();
  if (days.length === 0) return null;
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {formatCount(days.length, 'day')} already logged
      </AppText>
      <ShortList items={days} first={8}>
        {(shown) => (
          <AppText variant="caption">{shown.map((day) => formatDate(day, today)).join(' · ')}</AppText>
        )}
      </ShortList>
      <Toggle
        label="Import these days too"
        hint="They are skipped, so that no words count twice."
        value={value.addToBusyDays}
        onChange={(addToBusyDays) => onChange({ ...value, addToBusyDays })}
      />
    </Card>
  );
}
