import { View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { IconButton } from '@/components/common/button';
import { Row } from '@/components/common/row';
import { SegmentedControl } from '@/components/common/segmented-control';
import { useCalendar } from '@/contexts/calendar-context';
import { formatRange } from '@/domain/statistics/format';
import type { PeriodReport } from '@/domain/statistics/period-report';
import type { Period } from '@/domain/statistics/periods';

const LENGTHS = [
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
  { value: '365', label: 'Year' },
  { value: 'all', label: 'All time' },
] as const;

export function PeriodControl({
  report,
  onChange,
}: {
  report: PeriodReport;
  onChange: (period: Period) => void;
}) {
  const { today } = useCalendar();
  const { length, stepsBack } = report.period;
  return (
    <View>
      <SegmentedControl
        label="Period"
        choices={LENGTHS}
        value={length}
        onChange={(chosen) => onChange({ length: chosen, stepsBack: 0 })}
      />
      <Row>
        <IconButton
          label="Earlier period"
          icon="chevron-back"
          tone="plain"
          disabled={!report.hasEarlierWork}
          onPress={() => onChange({ length, stepsBack: stepsBack + 1 })}
        />
        <AppText testID="period-range" variant="small" aria-live="polite" centred fill>
          {formatRange(report.range, today)}
        </AppText>
        <IconButton
          label="Later period"
          icon="chevron-forward"
          tone="plain"
          disabled={stepsBack === 0}
          onPress={() => onChange({ length, stepsBack: stepsBack - 1 })}
        />
      </Row>
    </View>
  );
}
