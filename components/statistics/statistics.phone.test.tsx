import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { CalendarProvider } from '@/contexts/calendar-context';
import { periodReportOf } from '@/domain/statistics/period-report';
import { ALL_TIME } from '@/domain/statistics/periods';
import { tallySessions } from '@/domain/statistics/tally';
import { aCalendar, logged } from '@/testing/calendar';
import { NOW, recordsOf, session } from '@/testing/statistics/hard-histories';

import { CalendarCard } from './cards/calendar-card';
import { PaceCard } from './cards/pace-card';
import { TimeShareCard } from './cards/time-share-card';
import { WorkTimesCard } from './cards/work-times-card';
import { FigureGrid } from './figure-grid';
import { headlineFigures } from './figures/headline-figures';

// The links to sessions need a database, and the browser tests follow them.
jest.mock('./cards/range-readout', () => ({ RangeReadout: () => null }));
jest.useFakeTimers({ now: NOW });

const tally = tallySessions(
  logged(recordsOf({}, [session('editing', 1, -200, 20), session('writing', 0, 600, 60)]).sessions),
  aCalendar(NOW),
);
const report = periodReportOf(tally, ALL_TIME, aCalendar(NOW));
const card = { report, filter: 'all', scope: 'All time', width: 254 };

async function show(element) {
  render(
    <CalendarProvider weekStart="mon" daysOff={[]} dayEndHour={0}>
      {element}
    </CalendarProvider>,
  );
  // Lets the icon font finish loading.
  await act(async () => {});
}

const swipe = (chart, actionName) => fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });

test('a screen reader hears a chart’s summary and steps through its bars', async () => {
  await show(<WorkTimesCard {...card} />);
  const weekdays = screen.getByRole('adjustable', { name: /words by weekday. Most: Wednesday/ });
  expect(weekdays).toHaveAccessibilityValue({ text: 'Wednesday: 600 words · 1h 00m' });
  swipe(weekdays, 'decrement');
  expect(weekdays).toHaveAccessibilityValue({ text: 'Tuesday: −200 words · 20m' });
});

test('a bar is picked by a tap, and by a drag', async () => {
  await show(<WorkTimesCard {...card} />);
  const weekdays = screen.getByRole('adjustable', { name: /words by weekday/ });
  const [drag, tap] = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture.toGestureArray();
  await act(async () => fireGestureHandler(tap, [{ x: 0, y: 20 }]));
  expect(weekdays).toHaveAccessibilityValue({ text: /^Monday/ });
  await act(async () => fireGestureHandler(drag, [{ x: 0 }, { x: 100 }, { x: 254 }]));
  expect(weekdays).toHaveAccessibilityValue({ text: /^Sunday/ });
});

test('the calendar steps by day and stops at today', async () => {
  await show(<CalendarCard {...tally} heldDays={[]} project={null} filter="all" width={254} />);
  const days = screen.getByRole('adjustable', { name: /Streak 2 days/ });
  swipe(days, 'increment');
  swipe(days, 'decrement');
  expect(days).toHaveAccessibilityValue({ text: /−200 net words · 20m · 1 session/ });
});

test('a phase’s row is spoken with its own measure, and filters', async () => {
  const onFilter = jest.fn();
  await show(<TimeShareCard {...card} tally={tally} onFilter={onFilter} />);
  fireEvent.press(screen.getByRole('button', { name: /^Editing, 20m · 25%, 200\sadded\sor\scut/ }));
  expect(onFilter).toHaveBeenCalledWith('editing');
});

test('a pace is spoken with its unit, and says when it rests on little', async () => {
  await show(<PaceCard {...card} factor="dayType" />);
  expect(screen.getByLabelText('Weekdays: 600 words an hour, 1 session, too few to tell')).toBeOnTheScreen();
});

test.each([
  [1, 2],
  [2, 1],
])('with text at %i times its size, a small phone has %i tiles to a row', async (fontScale, columns) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  await show(
    <FigureGrid figures={headlineFigures(report, 'all', report.range.last)} filter="all" width={288} />,
  );
  expect(screen.getAllByTestId('tile-row')).toHaveLength(4 / columns);
});
