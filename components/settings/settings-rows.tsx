import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Icon, IconBadge, type IconName } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { color, size, space } from '@/constants/tokens';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card style={styles.group}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

/** Labelled fields need more room between them than rows do. */
export function SettingsFields({ children }: { children: ReactNode }) {
  return <View style={styles.fields}>{children}</View>;
}

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  danger?: boolean;
  onPress?: () => void;
}

export function SettingsRow({ icon, title, detail, danger, onPress }: Props) {
  const textColor = danger ? color.danger : undefined;
  const content = (
    <>
      <IconBadge name={icon} size={34} color={textColor} tint={danger ? color.dangerTint : undefined} />
      <View style={styles.words}>
        <AppText variant="strong" color={textColor}>
          {title}
        </AppText>
        {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      </View>
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color={color.secondary} />
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  fields: { gap: space.md, marginTop: space.xs },
  row: {
    minHeight: size.control,
    paddingVertical: space.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
});
