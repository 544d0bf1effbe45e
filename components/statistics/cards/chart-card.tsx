import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Icon, type IconName } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { color, line, phaseLook, radius, space } from '@/constants/tokens';
import type { PhaseFilter } from '@/domain/phases';
import type { PeriodReport } from '@/domain/statistics/period-report';

/** From a card’s edge to its content: the padding and the border. */
export const CARD_INSET = space.lg + line.thin;

export interface PeriodCardProps {
  report: PeriodReport;
  filter: PhaseFilter;
  /** The period, in words that can follow others. */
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

interface HeadingProps extends Pick<Props, 'title' | 'subtitle'> {
  icon?: IconName;
  /** Colours the icon. */
  filter?: PhaseFilter;
}

export function CardHeading({ title, subtitle, icon, filter = 'all' }: HeadingProps) {
  return (
    <Row wrap style={styles.heading}>
      {icon && <Icon name={icon} size={16} color={phaseLook[filter].text} />}
      <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" style={readout.detail}>
        {subtitle}
      </AppText>
    </Row>
  );
}

export function ChartCard({ testID, title, subtitle, children }: Props) {
  return (
    <Card testID={testID}>
      <CardHeading title={title} subtitle={subtitle} />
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

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
});
