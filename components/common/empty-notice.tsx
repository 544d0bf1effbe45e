import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, size, space } from '@/constants/tokens';

import { AppText } from './app-text';
import { IconBadge, type IconName } from './icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyNotice({ icon, title, message, children }: Props) {
  return (
    <View style={styles.notice}>
      <IconBadge name={icon} size={size.badge} />
      <AppText variant="title" role="heading" centred style={styles.title}>
        {title}
      </AppText>
      <AppText color={color.secondary} centred>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    width: '100%',
    maxWidth: size.narrow,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  title: { marginTop: space.sm },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.md },
});
