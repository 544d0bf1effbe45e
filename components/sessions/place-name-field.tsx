import { Chips } from '@/components/forms/form-chips';
import { TextField } from '@/components/forms/text-field';
import { recentPlaces } from '@/domain/sessions/places';
import { useProjects, useSessionLog } from '@/hooks/records';

interface Props {
  value: string;
  onChange: (name: string) => void;
  error?: string;
}

export function PlaceNameField({ value, onChange, error }: Props) {
  const sessionsOf = useSessionLog();
  const recent = recentPlaces(useProjects().map(({ id }) => sessionsOf(id)));
  return (
    <>
      <TextField
        label="Place name"
        placeholder="Optional"
        value={value}
        onChangeText={onChange}
        error={error}
      />
      <Chips
        choices={recent.map((name) => ({ value: name, label: name }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
