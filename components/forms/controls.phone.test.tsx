import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/app-text';
import { confirm } from '@/components/common/confirm';
import { Page } from '@/components/common/page';

import { ChoiceField } from './choice-field';
import { DateField } from './date-field';

jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');

const onAndroid = Platform.OS === 'android';

/** Answers the platform's pickers, which are handed and give back clock readings as UTC. */
function pick(label, ...readings) {
  if (!onAndroid) {
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    fireEvent(picker, 'valueChange', {}, new Date(readings.at(-1)));
    return [picker.props];
  }
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReset();
  open.mockImplementation((dialog) => dialog.onValueChange({}, new Date(readings.shift())));
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}, `) }));
  return open.mock.calls.map(([dialog]) => dialog);
}

test('a date and time is one picker on iOS, and two dialogs on Android', () => {
  const onChange = jest.fn();
  render(<DateField label="Start" mode="datetime" value="2027-01-06T09:00" onChange={onChange} />);
  const pickers = pick('Start', '2027-01-05T09:00Z', '2027-01-05T23:30Z');
  expect(pickers.map(({ mode }) => mode)).toEqual(onAndroid ? ['date', 'time'] : ['datetime']);
  expect(pickers[0]).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-01-06T09:00Z') });
  expect(onChange).toHaveBeenLastCalledWith('2027-01-05T23:30');
});

test('an optional date can be added, changed and removed', () => {
  const onChange = jest.fn();
  const deadline = (value) => (
    <DateField label="Deadline" mode="date" suggestion="2027-02-05" value={value} onChange={onChange} />
  );
  render(deadline(null));
  fireEvent.press(screen.getByText('Add a deadline'));
  screen.rerender(deadline('2027-02-05'));
  pick('Deadline', '2027-02-28T00:00Z');
  fireEvent.press(screen.getByLabelText('Remove the deadline'));
  expect(onChange.mock.calls).toEqual([['2027-02-05'], ['2027-02-28'], [null]]);
});

test('a choice is a dropdown on Android, and a wheel that unfolds on iOS', () => {
  const onChange = jest.fn();
  const choices = [
    { value: 'mon', label: 'Monday' },
    { value: 'sun', label: 'Sunday' },
  ];
  render(<ChoiceField label="Week start" choices={choices} value="mon" onChange={onChange} />);
  expect(screen.UNSAFE_queryAllByType(Picker)).toHaveLength(onAndroid ? 1 : 0);
  if (!onAndroid) fireEvent.press(screen.getByText('Monday'));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'sun', 1);
  expect(onChange.mock.calls).toEqual([['sun']]);
  expect(screen.getByLabelText('Week start')).toBeTruthy();
});

test.each([
  ['Delete', true, (buttons) => buttons[1].onPress()],
  ['Cancel', false, (buttons) => buttons[0].onPress()],
  ['a tap outside', false, (_, options) => options.onDismiss()],
])('a confirmation answered with %s gives %p', async (_, expected, respond) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons, options) => respond(buttons, options));
  expect(await confirm({ title: 'Delete?', message: 'For good.', accept: 'Delete' })).toBe(expected);
});

test('content grows to double size, while the header above it leaves it room', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <Page title="Novel">
        <AppText>Notes</AppText>
      </Page>
    </SafeAreaInsetsContext>,
  );
  expect(['Novel', 'Notes'].map((text) => screen.getByText(text).props.maxFontSizeMultiplier)).toEqual([
    1.3, 2,
  ]);
});
