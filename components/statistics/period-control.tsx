import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { SegmentedControl } from '@/components/common/segmented-control';
import { Tappable } from '@/components/common/tappable';
import { color, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { draftName } from '@/domain/drafts/wording';
import { formatRange } from '@/domain/statistics/format';
import type { PeriodReport } from '@/domain/statistics/period-report';
import { stepPeriod, type Period } from '@/domain/statistics/periods';
import type { PeriodChoice } from '@/hooks/use-period';

import { PeriodPicker } from './period-picker';
import { Stepper } from './stepper';

const LENGTHS = [
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
  { value: '365', label: 'Year' },
  { value: 'all', label: 'All time' },
] as const;

interface Props {
  report: PeriodReport;
  choice: PeriodChoice;
  /** Zero for a project that has only its first. */
  draftCount: number;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodControl({
  report: { period, range, hasEarlierWork },
  choice,
  draftCount,
  onChange,
}: Props) {
  const { today } = useCalendar();
  const [picking, setPicking] = useState(false);
  const choose = (chosen: PeriodChoice) => {
    setPicking(false);
    onChange(chosen);
  };
  const draft = typeof choice === 'number' ? choice : undefined;
  return (
    <View>
      <SegmentedControl<Period['length']>
        label="Period"
        choices={LENGTHS}
        value={period.length}
        onChange={(length) => length !== 'range' && choose({ length, stepsBack: 0 })}
      />
      <Stepper
        unit={draft ? 'draft' : 'period'}
        hasEarlier={draft ? draft > 1 : hasEarlierWork}
        hasLater={draft ? draft < draftCount : range.last < today}
        onStep={(by) => choose(draft ? draft + by : stepPeriod(period, by))}
      >
        <Tappable
          repeatable
          aria-expanded={picking}
          accessibilityHint="Chooses a draft, a calendar week, month or year, or any days"
          onPress={() => setPicking(!picking)}
          style={styles.dates}
        >
          <AppText
            testID="period-range"
            variant="small"
            color={color.brandDark}
            aria-live="polite"
            centred
            style={styles.wraps}
          >
            {(draft ? `${draftName({ number: draft })} · ` : '') + formatRange(range, today)}
          </AppText>
          <Icon name={picking ? 'caret-up' : 'caret-down'} size={12} color={color.brandDark} />
        </Tappable>
      </Stepper>
      {picking && (
        <View style={styles.picker}>
          <PeriodPicker choice={choice} draftCount={draftCount} range={range} onChoose={choose} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  wraps: { flexShrink: 1 },
  picker: { marginBottom: space.md },
});
