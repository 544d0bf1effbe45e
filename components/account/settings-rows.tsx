import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/copy';
import { Glyph, GlyphBadge, type GlyphName } from '@/components/common/glyph';
import { Panel } from '@/components/common/panel';
import { Tappable } from '@/components/common/tappable';
import { color, size, space } from '@/constants/tokens';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Panel style={styles.group}>
      <Copy variant="label" role="heading">
        {title}
      </Copy>
      {children}
    </Panel>
  );
}

interface Props {
  icon: GlyphName;
  title: string;
  detail?: string;
  danger?: boolean;
  onPress?: () => void;
}

export function SettingsRow({ icon, title, detail, danger, onPress }: Props) {
  const ink = danger ? color.danger : undefined;
  const content = (
    <>
      <GlyphBadge name={icon} size={34} color={ink} tint={danger ? color.dangerTint : undefined} />
      <View style={styles.words}>
        <Copy variant="strong" color={ink}>
          {title}
        </Copy>
        {detail !== undefined && <Copy variant="caption">{detail}</Copy>}
      </View>
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      <Glyph name="chevron-forward" size={18} color={color.secondary} />
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
