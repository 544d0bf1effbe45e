import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { color, space } from '@/constants/tokens';

/** What else a save would move, in one line that opens on a tap. */
export function KnockOns({ sentences }: { sentences: string[] }) {
  const [open, setOpen] = useState(false);
  if (sentences.length === 0) return null;
  return (
    <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.line}>
      <AppText variant="caption" numberOfLines={open ? undefined : 1} fill testID="knock-ons">
        {sentences.join(' ')}
      </AppText>
      <Icon name={open ? 'chevron-down' : 'chevron-up'} size={16} color={color.secondary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The target is taller than the line, and that room is not a gap.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.sm,
    paddingVertical: space.sm,
  },
});
