import type {
  PressableProps as NativePressableProps,
  TextProps as NativeTextProps,
  ViewProps,
} from 'react-native';

type Shared = 'children' | 'style' | 'testID' | 'role' | 'aria-label';
type TextScaling = 'allowFontScaling' | 'maxFontSizeMultiplier' | 'adjustsFontSizeToFit';

/** These list only what `elements.web.tsx` passes on, or what means nothing in a browser. */
export interface TextProps extends Pick<
  NativeTextProps,
  Shared | TextScaling | 'numberOfLines' | 'selectable' | 'onPress' | 'aria-live' | 'aria-hidden'
> {
  'aria-level'?: 1 | 2;
}

export interface PressableProps
  extends
    Pick<NativePressableProps, 'onPress' | 'disabled'>,
    Pick<
      ViewProps,
      Shared | 'accessibilityHint' | 'aria-checked' | 'aria-expanded' | 'aria-selected' | 'aria-valuetext'
    > {}
