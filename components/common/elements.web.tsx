/** Most of a screen is text and buttons. Here each is one element, where react-native-web's take dozens of hooks. */
import type { CSSProperties, MouseEventHandler } from 'react';
import { StyleSheet } from 'react-native';

import { opacity } from '@/constants/tokens';

import type { PressableProps, TextProps } from './element-props';

const WebStyleSheet = StyleSheet as unknown as {
  (styles: unknown[]): [className: string, inline?: CSSProperties];
  create<Styles extends Record<string, CSSProperties>>(styles: Styles): Styles;
};

export function Text({ style, numberOfLines = 0, ...props }: TextProps) {
  const Element = props.role === 'heading' ? (`h${props['aria-level'] ?? 1}` as const) : 'div';
  const [className, inline] = WebStyleSheet([
    styles.text,
    numberOfLines === 1 && styles.oneLine,
    numberOfLines > 1 && [styles.fewLines, { WebkitLineClamp: numberOfLines }],
    style,
  ]);
  return (
    <Element
      dir="auto"
      role={props.role}
      aria-label={props['aria-label']}
      aria-live={props['aria-live']}
      aria-hidden={props['aria-hidden']}
      data-testid={props.testID}
      onClick={props.onPress as MouseEventHandler | undefined}
      className={className}
      style={inline}
    >
      {props.children}
    </Element>
  );
}

export function Pressable({ style, testID, disabled, onPress, accessibilityHint, ...props }: PressableProps) {
  const [className, inline] = WebStyleSheet([style]);
  return (
    <button
      {...props}
      type="button"
      disabled={disabled === true}
      data-testid={testID}
      onClick={onPress as MouseEventHandler | undefined}
      className={className}
      style={inline}
    />
  );
}

const styles = WebStyleSheet.create({
  text: {
    display: 'inline',
    boxSizing: 'border-box',
    // A long word would make centred text wider than its parent.
    maxWidth: '100%',
    margin: 0,
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  fewLines: { display: '-webkit-box', overflow: 'clip', WebkitBoxOrient: 'vertical' },
});

// A button is laid out as a `View` is. This is CSS because a style sheet of React Native's has no states.
document.head.appendChild(document.createElement('style')).textContent = `
  button {
    display: flex; flex-direction: column; flex-shrink: 0; align-items: stretch; align-content: flex-start;
    position: relative; margin: 0; padding: 0; border: 0 solid; background: none; touch-action: manipulation;
  }
  button:enabled { cursor: pointer; }
  button:enabled:active { opacity: ${opacity.pressed}; }`;
