import { isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster, type ToastProps } from 'sonner-native';

import { Announcement } from '@/components/common/announcement';
import { useFootHeight } from '@/components/common/foot-height';
import { useKeyboardHeight } from '@/components/common/keyboard';
import { color, line, radius, size, space, typeScale } from '@/constants/tokens';

const TAB_BAR_HEIGHT = size.raisedTab + space.xl;

// The library's own animations do not run in a browser.
const ANIMATION = { enter: FadeInDown, exit: FadeOut };

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const covered = Math.max(bottom + TAB_BAR_HEIGHT, keyboard + useFootHeight());
  return (
    <Toaster
      position="bottom-center"
      theme="light"
      // Not `offset`: a change of that runs the library's layout animation, which a browser warns about.
      positionerStyle={{ bottom: covered + space.md }}
      visibleToasts={1}
      maxFontSizeMultiplier={2}
      animation={ANIMATION}
      toastOptions={TOAST_OPTIONS}
      {...(Platform.OS === 'ios' && { ToasterOverlayWrapper: OverSheets, ToastWrapper: SpokenToast })}
    />
  );
}

let openScreens = 0;

/** For a stack. What a toast confirms can be changed only on a screen opened after it, so it goes then. */
export const TOAST_LISTENERS = {
  state({ data }: { data: { state: { routes: unknown[] } } }) {
    if (data.state.routes.length > openScreens) toast.dismiss();
    openScreens = data.state.routes.length;
  },
};

/** The library's overlay is modal, which hides the rest of the screen from VoiceOver. */
function OverSheets({ children }: { children: ReactNode }) {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

/** The library makes each toast a live region, and iOS has none. */
function SpokenToast({ children }: PropsWithChildren) {
  if (!isValidElement<ToastProps>(children)) return null;
  const { title, description } = children.props;
  return (
    <>
      {children}
      <Announcement message={description ? `${title}. ${description}` : title} />
    </>
  );
}

const styles = StyleSheet.create({
  toast: { borderWidth: line.thin, borderColor: color.border, borderRadius: radius.tile },
});

const TOAST_OPTIONS = {
  style: styles.toast,
  titleStyle: typeScale.strong,
  descriptionStyle: typeScale.caption,
};
