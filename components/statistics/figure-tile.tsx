import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { cardStyle } from '@/components/common/card';
import { IconBadge } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { color, phaseLook, radius, space, typeScale } from '@/constants/tokens';
import { fittedFontSize } from '@/domain/charts/labels';
import { NO_VALUE } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';

import { FigureButton, type FigureToggle } from './explanation';
import type { HeadlineFigure } from './figures/headline-figures';

interface Props extends HeadlineFigure, FigureToggle {
  filter: PhaseFilter;
  /** In text points: the tile's width divided by the text scale. */
  room: number;
}

export function FigureTile({
  figureKey,
  label,
  icon,
  value,
  caption,
  change,
  filter,
  room,
  open,
  onToggle,
}: Props) {
  const look = phaseLook[filter];
  const fitted = fittedFontSize(value, room - 2 * space.md, typeScale.largeNumber.fontSize);
  return (
    <FigureButton
      figureKey={figureKey}
      open={open}
      onToggle={onToggle}
      style={[cardStyle.card, styles.tile, open && { borderColor: look.chart }]}
    >
      <Row style={styles.heading}>
        <IconBadge name={icon} size={26} color={look.text} tint={look.tint} />
        <AppText variant="label" fill>
          {label}
        </AppText>
      </Row>
      <AppText
        testID="value"
        variant="largeNumber"
        color={value === NO_VALUE ? color.secondary : undefined}
        style={fitted < typeScale.strong.fontSize ? typeScale.strong : { fontSize: fitted }}
      >
        {value}
      </AppText>
      <AppText variant="caption">{caption}</AppText>
      {change !== undefined && (
        <AppText variant="caption" color={color.text} style={styles.change}>
          {change}
        </AppText>
      )}
    </FigureButton>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, padding: space.md, borderRadius: radius.tile },
  change: { marginTop: 'auto', paddingTop: space.xs },
  // As tall as a label of two lines, so that neighbouring values line up.
  heading: { minHeight: 2 * typeScale.label.lineHeight, marginBottom: space.xs },
});
