import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, space } from '@/constants/tokens';

import { Copy } from './copy';
import { GlyphBadge, type GlyphName } from './glyph';

interface Props {
  icon: GlyphName;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function BlankSlate({ icon, title, message, children }: Props) {
  return (
    <View style={styles.slate}>
      <GlyphBadge name={icon} size={64} />
      <Copy variant="title" role="heading" centred style={styles.title}>
        {title}
      </Copy>
      <Copy color={color.secondary} centred>
        {message}
      </Copy>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  title: { marginTop: space.sm },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.md },
});
