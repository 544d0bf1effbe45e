import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
import { TextField } from '@/components/forms/text-field';
import { color, radius, space } from '@/constants/tokens';
import { recentPlaces } from '@/domain/sessions/recent-places';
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
      {recent.length > 0 && (
        <Row wrap>
          {recent.map((name) => (
            <Tappable
              key={name}
              onPress={() => onChange(name)}
              style={[styles.choice, name === value && styles.chosen]}
            >
              <AppText
                variant="small"
                color={name === value ? color.brandDark : color.text}
                numberOfLines={1}
              >
                {name}
              </AppText>
            </Tappable>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: color.greyFill,
  },
  chosen: { backgroundColor: color.brandTint },
});
