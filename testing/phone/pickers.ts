import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const labelled = (type, label: string) =>
  screen.UNSAFE_getAllByType(type).findLast(({ props }) => props.accessibilityLabel === label)!;

/**
 * Answers a date field's pickers, which take and give clock readings as UTC, and gives what each was opened with.
 * Android has a dialog for each reading, and cancels any further one.
 */
export async function pickDate(label: string, ...readings: string[]) {
  if (Platform.OS === 'ios') {
    const blank = screen.queryByRole('button', { name: `Set ${label}` });
    if (blank) await act(async () => fireEvent.press(blank));
    const picker = labelled(DateTimePicker, label);
    const opened = picker.props;
    await act(async () => fireEvent(picker, 'valueChange', {}, new Date(readings.at(-1)!)));
    return [opened];
  }
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReset();
  open.mockImplementation((dialog) =>
    readings.length > 0 ? dialog.onValueChange({}, new Date(readings.shift()!)) : dialog.onDismiss(),
  );
  await act(async () => fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}, `) })));
  return open.mock.calls.map(([dialog]) => dialog);
}

/** Chooses from Android's dropdown, or unfolds the wheel of iOS and turns it. */
export async function pickChoice(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') {
    const folded = screen.queryByRole('button', { name: label, expanded: false });
    if (folded) fireEvent.press(folded);
  }
  await act(async () => fireEvent(labelled(Picker, label), 'valueChange', value));
}
