import { View } from 'react-native';

import { GlyphButton } from '@/components/common/button';
import { Copy } from '@/components/common/copy';
import { Row } from '@/components/common/row';
import { Segments } from '@/components/common/segments';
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
      <Segments
        label="Period"
        choices={LENGTHS}
        value={length}
        onChange={(chosen) => onChange({ length: chosen, stepsBack: 0 })}
      />
      <Row>
        <GlyphButton
          label="Earlier period"
          icon="chevron-back"
          tone="plain"
          disabled={!report.hasEarlierWork}
          onPress={() => onChange({ length, stepsBack: stepsBack + 1 })}
        />
        <Copy testID="period-range" variant="small" aria-live="polite" centred fill>
          {formatRange(report.range, today)}
        </Copy>
        <GlyphButton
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
