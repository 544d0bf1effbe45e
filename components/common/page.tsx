import { useEffect, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, line, size, space } from '@/constants/tokens';

import { AppText, PinnedText } from './app-text';
import { IconButton } from './button';
import { KeyboardAwareScrollView } from './keyboard';
import { Row } from './row';
import { SHEETS_FLOAT } from './sheet-presentation';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** Sits in the header, under the title. */
  tabs?: ReactNode;
  /** Slides up over another screen, and is closed rather than left. */
  sheet?: boolean;
  children: ReactNode;
}

export function Page({ title, subtitle, onBack, actions, tabs, sheet, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <PinnedText>
        <View style={[styles.header, { paddingTop: sheet && SHEETS_FLOAT ? 0 : insets.top }]}>
          <Row gap="md" style={[column.centred, styles.bar]}>
            {onBack && (
              <IconButton
                label={sheet ? 'Close' : 'Back'}
                icon={sheet ? 'close' : 'arrow-back'}
                onPress={onBack}
              />
            )}
            <View style={styles.titles}>
              <AppText variant="title" role="heading" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
            </View>
            {actions}
          </Row>
          {tabs && <View style={column.centred}>{tabs}</View>}
        </View>
      </PinnedText>
      {children}
    </View>
  );
}

interface BodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** For a page with fields: how far above the keyboard the focused one is kept. */
  keyboardGap?: number;
}

/** A page's scrolling column of cards. */
export function PageBody({ ref, keyboardGap, contentContainerStyle, ...rest }: BodyProps) {
  const paddingBottom = useSafeAreaInsets().bottom + space.xxl;
  const props: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [column.centred, styles.cards, { paddingBottom }, contentContainerStyle],
    ...rest,
  };
  // A browser keeps the focused field clear of the keyboard by itself, but not of a foot that grows.
  useEffect(() => {
    if (Platform.OS === 'web' && keyboardGap && document.activeElement instanceof HTMLInputElement)
      document.activeElement.scrollIntoView({ block: 'nearest' });
  }, [keyboardGap]);
  return keyboardGap === undefined ? (
    <ScrollView {...props} ref={ref} />
  ) : (
    <KeyboardAwareScrollView
      {...props}
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={keyboardGap}
    />
  );
}

export const column = StyleSheet.create({
  centred: { width: '100%', maxWidth: size.content, alignSelf: 'center', paddingHorizontal: space.lg },
});

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  header: { backgroundColor: color.card, borderBottomWidth: line.thin, borderColor: color.border },
  bar: { paddingVertical: space.md, minHeight: size.target + 2 * space.md },
  cards: { gap: space.md, paddingTop: space.lg },
  titles: { flex: 1 },
});
