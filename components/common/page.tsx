import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, size, space } from '@/constants/tokens';

import { GlyphButton } from './button';
import { Copy } from './copy';
import { Row } from './row';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** Sits in the header, under the title. */
  tabs?: ReactNode;
  /** Slides up over another screen, and is closed rather than left. */
  sheet?: { topInset: number };
  children: ReactNode;
}

export function Page({ title, subtitle, onBack, actions, tabs, sheet, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={[styles.header, { paddingTop: sheet?.topInset ?? insets.top }]}>
        <Row gap="md" style={[column.centred, styles.bar]}>
          {onBack && (
            <GlyphButton
              label={sheet ? 'Close' : 'Back'}
              icon={sheet ? 'close' : 'arrow-back'}
              onPress={onBack}
            />
          )}
          <View style={styles.titles}>
            <Copy variant="title" role="heading" numberOfLines={2}>
              {title}
            </Copy>
            {subtitle !== undefined && <Copy variant="caption">{subtitle}</Copy>}
          </View>
          {actions}
        </Row>
        {tabs && <View style={column.centred}>{tabs}</View>}
      </View>
      {children}
    </View>
  );
}

/** A page's scrolling column of cards. */
export function PageBody({ contentContainerStyle, ...props }: ScrollViewProps) {
  const paddingBottom = useSafeAreaInsets().bottom + space.xxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[column.centred, column.cards, { paddingBottom }, contentContainerStyle]}
    />
  );
}

export const column = StyleSheet.create({
  centred: { width: '100%', maxWidth: size.content, alignSelf: 'center', paddingHorizontal: space.lg },
  cards: { gap: space.md, paddingTop: space.lg },
});

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  header: { backgroundColor: color.card, borderBottomWidth: 1, borderColor: color.border },
  bar: { paddingVertical: space.md, minHeight: size.target + 2 * space.md },
  titles: { flex: 1 },
});
