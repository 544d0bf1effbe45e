import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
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
    <Card testID={testID}>
      <View>
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
      {children}
    </Card>
  );
}

/** Spells out what is selected in the chart above it. */
export function Readout({ name, detail }: { name: string; detail: string }) {
  return (
    <Row wrap testID="readout" style={[readout.box, readout.line]}>
      <AppText variant="small">{name}</AppText>
      <AppText variant="caption" color={color.secondaryOnGrey} style={readout.detail}>
        {detail}
      </AppText>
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
