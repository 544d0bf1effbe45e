import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/copy';
import { Panel } from '@/components/common/panel';
import { Row } from '@/components/common/row';
import { color, radius, space } from '@/constants/tokens';
import type { PhaseFilter } from '@/domain/phases';
import type { PeriodReport } from '@/domain/statistics/period-report';

/** From a card’s edge to its content: the padding and the border. */
export const CARD_INSET = space.lg + 1;

export interface PeriodCardProps {
  report: PeriodReport;
  filter: PhaseFilter;
  /** The period, in words. */
  scope: string;
  /** Inside the card. */
  width: number;
}

interface Props {
  testID: string;
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function ChartCard({ testID, title, subtitle, children }: Props) {
  return (
    <Panel testID={testID}>
      <View>
        <Copy variant="heading" role="heading" aria-level={2}>
          {title}
        </Copy>
        <Copy variant="caption">{subtitle}</Copy>
      </View>
      {children}
    </Panel>
  );
}

/** Spells out what is selected in the chart above it. */
export function Readout({ name, detail }: { name: string; detail: string }) {
  return (
    <Row wrap testID="readout" style={[readout.box, readout.line]}>
      <Copy variant="small">{name}</Copy>
      <Copy variant="caption" color={color.secondaryOnGrey} style={readout.detail}>
        {detail}
      </Copy>
    </Row>
  );
}

export const readout = StyleSheet.create({
  box: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: color.page,
  },
  line: { justifyContent: 'space-between' },
  detail: { flexShrink: 1 },
});
