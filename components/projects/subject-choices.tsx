import { IconBadge } from '@/components/common/icon';
import { ChoiceField } from '@/components/forms/choice-field';
import { FieldPair } from '@/components/forms/field';
import { useBoundField } from '@/components/forms/form-fields';
import { phaseLook } from '@/constants/tokens';
import { PHASE_NAMES, PHASES, type Phase } from '@/domain/phases';
import { usePickableProjects } from '@/hooks/records';

interface Props<T> {
  value: T;
  onChange: (value: T) => void;
  error?: string;
}

export function ProjectChoice(props: Props<string>) {
  const choices = usePickableProjects(props.value).map(({ id, title }) => ({ value: id, label: title }));
  const gone = !choices.some(({ value }) => value === props.value);
  const prompt = gone ? [{ value: props.value, label: 'Choose a project' }] : [];
  return <ChoiceField label="Project" choices={[...prompt, ...choices]} {...props} />;
}

const PHASE_CHOICES = PHASES.map((value) => ({ value, label: PHASE_NAMES[value] }));

export function PhaseChoice(props: Props<Phase>) {
  const { icon, text, tint } = phaseLook[props.value];
  const badge = <IconBadge name={icon} color={text} tint={tint} />;
  return <ChoiceField label="Phase" choices={PHASE_CHOICES} badge={badge} {...props} />;
}

/** The surrounding form's `projectId` and `phase`. */
export function SubjectFields() {
  return (
    <FieldPair least={220}>
      <ProjectChoice {...useBoundField('projectId')} />
      <PhaseChoice {...useBoundField('phase')} />
    </FieldPair>
  );
}
