import { act, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { toast } from 'sonner-native';

import { useToastsAbove } from '@/components/common/foot-height';
import { listenToScreenReader } from '@/testing/phone/screen-reader';

import { Toasts } from './toasts';

function Foot() {
  useToastsAbove(220);
  return null;
}

const app = (foot = null) => (
  <GestureHandlerRootView>
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      {foot}
      <Toasts />
    </SafeAreaInsetsContext>
  </GestureHandlerRootView>
);
const hostViews = (matches) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && matches(node));

let spoken;
beforeEach(() => {
  jest.useFakeTimers();
  spoken = listenToScreenReader();
  render(app());
  act(() => void toast.success('Session saved', { description: '600 words' }));
});
afterEach(() => act(() => void toast.dismiss()));

test('a toast is spoken once, and leaves the rest of the screen to the screen reader', () => {
  screen.rerender(app(<Foot />));
  const overlays = hostViews(({ type }) => type === 'RNSFullWindowOverlay');
  if (Platform.OS === 'ios') {
    expect(spoken()).toEqual(['Session saved. 600 words']);
    expect(overlays.map(({ props }) => props.accessibilityContainerViewIsModal)).toEqual([false]);
  } else {
    expect([spoken(), overlays]).toEqual([[], []]);
    expect(hostViews(({ props }) => props['aria-live'] === 'polite')).toHaveLength(1);
  }
});

test('a toast keeps above the tab bar, and above a form’s foot while that is open', () => {
  const bottom = () =>
    Math.max(...hostViews(() => true).map(({ props }) => StyleSheet.flatten(props.style)?.bottom ?? 0));
  expect(bottom()).toBe(126);
  screen.rerender(app(<Foot />));
  expect(bottom()).toBe(232);
  screen.rerender(app());
  expect(bottom()).toBe(126);
});
