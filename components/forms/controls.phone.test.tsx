import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pickDate } from '@/testing/phone/pickers';
import { listenToScreenReader } from '@/testing/phone/screen-reader';

import { ChoiceField } from './choice-field';
import { DateField } from './date-field';
import { TextField } from './text-field';
import { Toggle } from './toggle';

jest.useFakeTimers();

const onAndroid = Platform.OS === 'android';

test('a date and time is one picker on iOS, and two dialogs on Android', async () => {
  const onChange = jest.fn();
  render(<DateField label="Start" mode="datetime" value="2027-01-06T09:00" onChange={onChange} />);
  const pickers = await pickDate('Start', '2027-01-05T09:00Z', '2027-01-05T23:30Z');
  expect(pickers.map(({ mode }) => mode)).toEqual(onAndroid ? ['date', 'time'] : ['datetime']);
  expect(pickers[0]).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-01-06T09:00Z') });
  // Given this, Android would not follow the phone's own setting.
  expect(pickers.at(-1)).not.toHaveProperty('is24Hour');
  expect(onChange.mock.calls).toEqual([['2027-01-05T23:30']]);
});

test('a date that is changed without its time keeps the time', async () => {
  const onChange = jest.fn();
  render(<DateField label="Start" mode="datetime" value="2027-01-06T09:00" onChange={onChange} />);
  await pickDate('Start', '2027-01-05T09:00Z');
  expect(onChange.mock.calls).toEqual([['2027-01-05T09:00']]);
});

test('a blank time shows none until the writer sets it', async () => {
  const onChange = jest.fn();
  const start = (value) => <DateField label="Start" mode="time" value={value} onChange={onChange} />;
  render(start(''));
  expect(screen.getByRole('button', { name: onAndroid ? 'Start, Not set' : 'Set Start' })).toBeTruthy();
  screen.rerender(start('00:00'));
  const pickers = await pickDate('Start', '2027-01-05T23:30Z');
  expect(pickers.map(({ mode }) => mode)).toEqual(['time']);
  expect(onChange.mock.calls).toEqual([['23:30']]);
});

test('an optional date can be added, changed and removed', async () => {
  const onChange = jest.fn();
  const deadline = (value) => (
    <DateField label="Deadline" mode="date" suggestion="2027-02-05" value={value} onChange={onChange} />
  );
  render(deadline(null));
  fireEvent.press(screen.getByText('Add a deadline'));
  screen.rerender(deadline('2027-02-05'));
  await pickDate('Deadline', '2027-02-28T00:00Z');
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
    onChange.mockClear();
    render(field('mon'));
    if (!onAndroid) fireEvent.press(screen.getByText('Monday'));
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'sun', 1);
  });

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
  expect(spoken()).toEqual([]);
  const heard = ['Too many.', 'Too many.', 'Too few.', undefined, 'Too few.'].map((error) => {
    screen.rerender(field(error));
    return spoken();
  });
  expect(heard).toEqual([['Too many.'], [], ['Too few.'], [], ['Too few.']]);
});
