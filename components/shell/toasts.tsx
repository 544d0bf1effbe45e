import { StyleSheet } from 'react-native';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { color, radius, typeScale } from '@/constants/tokens';

const ABOVE_TAB_BAR = 92;

// The library's own animations do not run in a browser.
const ANIMATION = { enter: FadeInDown, exit: FadeOut };

export function Toasts() {
  return (
    <Toaster
      position="bottom-center"
      theme="light"
      offset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
      visibleToasts={2}
      animation={ANIMATION}
      toastOptions={{
        style: styles.toast,
        titleStyle: typeScale.strong,
        descriptionStyle: typeScale.caption,
      }}
    />
  );
}

const styles = StyleSheet.create({
  toast: { borderWidth: 1, borderColor: color.border, borderRadius: radius.tile },
});
