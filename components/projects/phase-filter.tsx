import { StyleSheet, View } from 'react-native';

import { AppText, PinnedText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { column } from '@/components/common/page';
import { Tappable } from '@/components/common/tappable';
import { color, line, phaseLook, radius, size, space } from '@/constants/tokens';
import { PHASE_FILTERS, PHASE_NAMES, type PhaseFilter } from '@/domain/phases';

interface Props {
  value: PhaseFilter;
  onChange: (filter: PhaseFilter) => void;
}

export function PhaseFilterBar({ value, onChange }: Props) {
  return (
    <PinnedText>
      <View role="radiogroup" aria-label="Phase filter" style={[column.centred, styles.bar]}>
        {PHASE_FILTERS.map((filter) => {
          const chosen = filter === value;
          const look =
            filter === 'all' ? { ...phaseLook.all, text: color.text, chart: color.text } : phaseLook[filter];
          return (
            <Tappable
              key={filter}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(filter)}
              style={[styles.choice, chosen && { backgroundColor: look.text, borderColor: look.text }]}
            >
              <Icon name={look.icon} size={15} color={chosen ? color.onFill : look.chart} />
              <AppText variant="tag" color={chosen ? color.onFill : color.text}>
                {PHASE_NAMES[filter]}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </PinnedText>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  choice: {
    flexGrow: 1,
    minWidth: '17%',
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xxs,
    borderWidth: line.thin,
    borderColor: color.border,
    borderRadius: radius.field,
    backgroundColor: color.card,
  },
});
