import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, Linking, Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { listenToScreenReader } from '@/testing/phone/screen-reader';

import { AppText } from './app-text';
import { Callout } from './callout';
import { choose, confirm, dismissQuestions } from './confirm';
import { LoadingCards } from './loading-cards';
import { LocationHint } from './location-hint';
import { Page } from './page';

jest.useFakeTimers();

const onIos = Platform.OS === 'ios';
const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>{children}</SafeAreaInsetsContext>
);
const QUESTION = { title: 'Delete?', message: 'For good.', accept: 'Delete' };
const pressInAlert = (label) => (buttons) => buttons.find(({ text }) => text === label).onPress();

test.each([
  ['Delete', 'accept', pressInAlert('Delete')],
  ['Keep its words', 'alternative', pressInAlert('Keep its words')],
  ['Cancel', null, pressInAlert('Cancel')],
  ['a tap outside', null, (_, options) => options.onDismiss()],
])('a question answered with %s gives %p', async (_, expected, respond) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons, options) => respond(buttons, options));
  expect(await choose({ ...QUESTION, alternative: 'Keep its words' })).toBe(expected);
});

test('once a question is dismissed, its buttons do nothing', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockReset();
  const accepted = confirm(QUESTION);
  dismissQuestions();
  pressInAlert('Delete')(alert.mock.calls[0][2]);
  expect(await accepted).toBe(false);
});

test('content grows to double size, while the header above it leaves it room', () => {
  render(
    <Page title="Novel">
      <AppText>Notes</AppText>
    </Page>,
    { wrapper },
  );
  expect(['Novel', 'Notes'].map((text) => screen.getByText(text).props.maxFontSizeMultiplier)).toEqual([
    1.3, 2,
  ]);
});

test('live text is spoken once it has settled on a change, and a failure or a remark when it appears', () => {
  const spoken = listenToScreenReader();
  const period = (days) => (
    <AppText aria-live="polite">
      Last <AppText>{days}</AppText> days
    </AppText>
  );
  render(period(7));
  expect(spoken()).toEqual([]);
  for (const days of [3, 30]) screen.rerender(period(days));
  expect(spoken()).toEqual(['Last 30 days']);
  screen.rerender(<Callout tone="error" message="That was not saved." />);
  expect(spoken()).toEqual(['That was not saved.']);
  screen.rerender(<AppText role="status">That is a large cut.</AppText>);
  expect(spoken()).toEqual(['That is a large cut.']);
});

test('on iOS, text that shrinks to fit has no fixed line height', () => {
  render(
    <AppText variant="tag" adjustsFontSizeToFit>
      Statistics
    </AppText>,
  );
  expect(StyleSheet.flatten(screen.getByText('Statistics').props.style).lineHeight).toBe(
    onIos ? undefined : 15,
  );
});

test.each([false, true])('a sheet always reaches the bottom of the screen (tablet: %p)', (isPad) => {
  jest.isolateModules(() => {
    const { Platform: platform } = jest.requireActual('react-native');
    Object.defineProperty(platform, 'isPad', { value: onIos && isPad });
    expect(jest.requireActual('./sheet-presentation')).toMatchObject({
      SHEET_PRESENTATION: onIos && isPad ? 'fullScreenModal' : 'modal',
      SHEETS_FLOAT: onIos && !isPad,
    });
  });
});

test('the skeleton shows only once a read is slow', () => {
  render(<LoadingCards />, { wrapper });
  expect(screen.queryByRole('progressbar')).toBeNull();
  act(() => jest.advanceTimersByTime(200));
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a location hint leads to the app’s settings, unless the cause is not there', () => {
  const open = jest.spyOn(Linking, 'openSettings');
  render(<LocationHint obstacle="denied" />);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(open).toHaveBeenCalledTimes(1);
  screen.rerender(<LocationHint obstacle="off" />);
  expect(screen.getByText(onIos ? /under Privacy & Security/ : /phone’s settings/)).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});
