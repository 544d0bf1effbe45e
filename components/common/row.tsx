import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

export function Row({ gap = 'sm', wrap, style, ...props }: Props) {
  return <View {...props} style={[styles.row, gaps[gap], wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, columnGap]) => [name, { columnGap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
});
