import { StyleSheet, View } from 'react-native';

import { color, line, radius, space } from '@/constants/tokens';
import { clamp } from '@/domain/charts/shapes';

import { FADED } from './chart-key';

interface Props {
  /** Of the full width, from 0 to 1. */
  share: number;
  fill: string;
  look?: 'solid' | 'faded' | 'dashed';
}

/** A bar that lies in a row. It is decoration: the row's text has the value. */
export function LevelBar({ share, fill, look = 'solid' }: Props) {
  const paint =
    look === 'dashed' ? styles.dashed : { backgroundColor: fill, opacity: look === 'faded' ? FADED : 1 };
  return <View aria-hidden style={[styles.bar, { width: `${clamp(share, 0, 1) * 100}%` }, paint]} />;
}

const styles = StyleSheet.create({
  bar: { height: space.md, minWidth: space.xs, borderRadius: radius.chip / 2 },
  dashed: { borderWidth: line.thin, borderStyle: 'dashed', borderColor: color.secondary },
});
