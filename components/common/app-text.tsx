import { createContext, use, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { typeScale } from '@/constants/tokens';

import { Announcement, textOf } from './announcement';
import type { TextProps } from './element-props';
import { Text } from './elements';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: string;
  centred?: boolean;
  /** Equal-width digits, for clocks and columns. */
  tabular?: boolean;
  /** Takes the rest of its row, and wraps within it. */
  fill?: boolean;
}

const LargestScale = createContext(2);

/** For bars that do not scroll. At double size they would leave no room for the content, which does grow. */
export function PinnedText({ children }: { children: ReactNode }) {
  return <LargestScale value={1.3}>{children}</LargestScale>;
}

/**
 * All the app's text. An `alert` or a `status` is spoken when it appears, and `aria-live` text when it changes,
 * which `Text` by itself does only in a browser.
 */
export function AppText({ variant = 'body', color, centred, tabular, fill, style, ...props }: Props) {
  const news = props.role === 'alert' || props.role === 'status';
  return (
    <>
      <Text
        maxFontSizeMultiplier={use(LargestScale)}
        {...props}
        style={[
          variants[variant],
          centred && styles.centred,
          tabular && styles.tabular,
          fill && styles.fill,
          color !== undefined && { color },
          style,
          props.adjustsFontSizeToFit && styles.shrinking,
        ]}
      />
      {(news || props['aria-live'] === 'polite') && (
        <Announcement message={props['aria-label'] ?? textOf(props.children)} changesOnly={!news} />
      )}
    </>
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1, minWidth: 0 },
  // iOS shrinks the letters but not the line. If the line is a hair too tall, they go down to 4 points.
  shrinking: Platform.OS === 'ios' ? { lineHeight: undefined } : {},
});
