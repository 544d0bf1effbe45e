import { Icon } from '@/components/common/icon';
import { ChoiceField } from '@/components/forms/choice-field';
import { FieldPair } from '@/components/forms/field';
import { useBoundField } from '@/components/forms/form-fields';
import { phaseLook } from '@/constants/tokens';
import { PHASE_NAMES, PHASES, type Phase } from '@/domain/phases';
import { usePickableProjects } from '@/hooks/records';

interface Control<T> {
  value: T;
  onChange: (value: T) => void;
  error?: string;
}

interface Props {
  project: Control<string>;
  phase: Control<Phase>;
  labelled?: boolean;
}

const PHASE_CHOICES = PHASES.map((value) => ({ value, label: PHASE_NAMES[value] }));

/** The project and the phase, side by side where both fit. */
export function SubjectChoices({ project, phase, labelled }: Props) {
  const projects = usePickableProjects(project.value).map(({ id, title }) => ({ value: id, label: title }));
  const gone = !projects.some(({ value }) => value === project.value);
  const prompt = gone ? [{ value: project.value, label: 'Choose a project' }] : [];
  const { icon, chart } = phaseLook[phase.value];
  return (
    <FieldPair least={160}>
      <ChoiceField label="Project" labelHidden={!labelled} choices={[...prompt, ...projects]} {...project} />
      <ChoiceField
        label="Phase"
        labelHidden={!labelled}
        choices={PHASE_CHOICES}
        badge={<Icon name={icon} size={16} color={chart} />}
        {...phase}
      />
    </FieldPair>
  );
}

/** The surrounding form's `projectId` and `phase`. */
export function SubjectFields({ labelled }: Pick<Props, 'labelled'>) {
  return (
    <SubjectChoices project={useBoundField('projectId')} phase={useBoundField('phase')} labelled={labelled} />
  );
}
