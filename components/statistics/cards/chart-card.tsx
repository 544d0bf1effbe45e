import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Icon, type IconName } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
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

interface FoldedProps extends Pick<HeadingProps, 'title' | 'icon' | 'filter'> {
  testID: string;
  /** Why there is nothing to show, in two or three words. */
  note: string;
  /** What it opens to. */
  children: ReactNode;
}

/** A card with nothing to say takes one line. */
export function FoldedCard({ testID, title, icon, filter = 'all', note, children }: FoldedProps) {
  const [open, setOpen] = useState(false);
  return (
    <Card testID={testID} style={styles.folded}>
      <Tappable repeatable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.fold}>
        {icon && <Icon name={icon} size={16} color={phaseLook[filter].text} />}
        <AppText variant="heading" style={styles.foldedTitle}>
          {title}
        </AppText>
        <AppText variant="caption" style={styles.note}>
          {note}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color={color.secondary} />
      </Tappable>
      {open && <View style={styles.opened}>{children}</View>}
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
  folded: { gap: 0, paddingVertical: space.xs },
  fold: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  foldedTitle: { maxWidth: '62%' },
  note: { flex: 1, textAlign: 'right' },
  opened: { paddingBottom: space.sm },
});
