import { useState } from 'react';

import { Card } from '@/components/common/card';
import { ChoiceField } from '@/components/forms/choice-field';
import type { Choices } from '@/domain/import/plan';
import { projectTitled } from '@/domain/import/plan-import';
import { usePickableProjects, useProjects } from '@/hooks/records';

/** The title of a new project for a file that names none. */
function titleOfFile(name: string): string {
  const stem = name.replace(/\.\w+$/, '').replace(/[_\s]+/g, ' ');
  return [...stem].slice(0, 80).join('').trim() || 'Imported';
}

/** At first: the project that the sheet was opened for, one named like the file, the only one, or a new one. */
export function useChoices(fileName: string, projectId: string | undefined) {
  const title = titleOfFile(fileName);
  const projects = useProjects();
  const named = projectTitled(projects, title);
  const pickable = usePickableProjects();
  const id = projectId ?? named?.id ?? (pickable.length === 1 ? pickable[0]!.id : undefined);
  const [choices, setChoices] = useState<Choices>({ project: id ? { id } : { title } });
  // An Undo from the preview may remove the chosen project.
  const { project } = choices;
  const isGone = 'id' in project && !projects.some((each) => each.id === project.id);
  return [isGone ? { ...choices, project: { title } } : choices, setChoices] as const;
}

const NEW_PROJECT = 'new';

interface Props {
  fileName: string;
  value: Choices;
  onChange: (value: Choices) => void;
}

export function ProjectDestination({ fileName, value, onChange }: Props) {
  const title = titleOfFile(fileName);
  const chosen = 'id' in value.project ? value.project.id : NEW_PROJECT;
  const projects = usePickableProjects(chosen);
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
