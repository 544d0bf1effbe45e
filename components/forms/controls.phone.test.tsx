import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { listenToScreenReader } from '@/testing/phone-screen-reader';

import { ChoiceField } from './choice-field';
import { DateField } from './date-field';
import { TextField } from './text-field';
import { Toggle } from './toggle';

jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');

const onAndroid = Platform.OS === 'android';

/** Answers the platform's pickers, which are handed and give back clock readings as UTC. */
async function pick(label, ...readings) {
  if (!onAndroid) {
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    fireEvent(picker, 'valueChange', {}, new Date(readings.at(-1)));
    return [picker.props];
  }
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReset();
  open.mockImplementation((dialog) =>
    readings.length > 0 ? dialog.onValueChange({}, new Date(readings.shift())) : dialog.onDismiss(),
  );
  await act(async () => fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}, `) })));
  return open.mock.calls.map(([dialog]) => dialog);
}

test('a date and time is one picker on iOS, and two dialogs on Android', async () => {
  const onChange = jest.fn();
  render(<DateField label="Start" mode="datetime" value="2027-01-06T09:00" onChange={onChange} />);
  const pickers = await pick('Start', '2027-01-05T09:00Z', '2027-01-05T23:30Z');
  expect(pickers.map(({ mode }) => mode)).toEqual(onAndroid ? ['date', 'time'] : ['datetime']);
  expect(pickers[0]).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-01-06T09:00Z') });
  // Given this, Android would not follow the phone's own setting.
  expect(pickers.at(-1)).not.toHaveProperty('is24Hour');
  expect(onChange.mock.calls).toEqual([['2027-01-05T23:30']]);
});

test('a date that is changed without its time keeps the time', async () => {
  const onChange = jest.fn();
  render(<DateField label="Start" mode="datetime" value="2027-01-06T09:00" onChange={onChange} />);
  await pick('Start', '2027-01-05T09:00Z');
  expect(onChange.mock.calls).toEqual([['2027-01-05T09:00']]);
});

test('an optional date can be added, changed and removed', async () => {
  const onChange = jest.fn();
  const deadline = (value) => (
    <DateField label="Deadline" mode="date" suggestion="2027-02-05" value={value} onChange={onChange} />
  );
  render(deadline(null));
  fireEvent.press(screen.getByText('Add a deadline'));
  screen.rerender(deadline('2027-02-05'));
  await pick('Deadline', '2027-02-28T00:00Z');
  fireEvent.press(screen.getByLabelText('Remove the deadline'));
  expect(onChange.mock.calls).toEqual([['2027-02-05'], ['2027-02-28'], [null]]);
});

const WEEK_STARTS = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
];

describe('a choice', () => {
  const onChange = jest.fn();
  const field = (value) => (
    <ChoiceField label="Week start" choices={WEEK_STARTS} value={value} onChange={onChange} />
  );
  // The native picker is sent back to `selectedValue` in the very render that follows its event.
  const picked = () => screen.UNSAFE_getByType(Picker).props.selectedValue;

  beforeEach(() => {
    jest.useFakeTimers();
    onChange.mockClear();
    render(field('mon'));
    if (!onAndroid) fireEvent.press(screen.getByText('Monday'));
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'sun', 1);
  });
  afterEach(() => jest.useRealTimers());

  test('stays where it was put while its value is being stored', () => {
    expect([onChange.mock.calls, picked()]).toEqual([[['sun']], 'sun']);
    screen.rerender(field('sun'));
    expect(picked()).toBe('sun');
    screen.rerender(field('mon'));
    expect(picked()).toBe('mon');
  });

  test('goes back if it is not taken', () => {
    act(() => jest.advanceTimersByTime(1000));
    expect(picked()).toBe('mon');
  });
});

test('a switch is named by the property that the native one reads', () => {
  const onChange = jest.fn();
  render(<Toggle label="Use current location" value={false} onChange={onChange} />);
  const native = screen.getByLabelText('Use current location');
  expect(native.props.accessibilityLabel).toBe('Use current location');
  fireEvent(native, 'change', { nativeEvent: { value: true } });
  expect(native).toHaveProp(onAndroid ? 'on' : 'value', true);
  expect(onChange.mock.calls).toEqual([[true]]);
});

test('an error is spoken when it appears or changes, and a hint is not', () => {
  const spoken = listenToScreenReader();
  const field = (error?) => <TextField label="Words" hint="At the end" error={error} />;
  render(field());
  for (const error of ['Too many.', 'Too many.', 'Too few.', undefined, 'Too few.'])
    screen.rerender(field(error));
  expect(spoken()).toEqual(['Too many.', 'Too few.', 'Too few.']);
});
