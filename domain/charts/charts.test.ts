import fc from 'fast-check';

import { dayOfIso, isoOfDay, weekdayOf } from '../calendar';
import { formatFullDate } from '../format';
import { PHASES } from '../phases';
import { noDayTotals } from '../statistics/totals';
import { columnAt, layOutColumns, pathsByPhase } from './columns';
import { cellOf, dayAt, heatBoundsOf, heatLevelsOf, heatYearAround, layOutHeatGrid } from './heat-grid';
import { layOutProgressChart } from './progress-chart';
import { layOutRing, sliceAt } from './ring';

const TODAY = dayOfIso('2027-01-06');
const PHONE = { width: 300, height: 200, fontSize: 11 };
const anyCanvas = fc.record({
  width: fc.integer({ min: 240, max: 900 }),
  height: fc.constant(200),
  fontSize: fc.constantFrom(11, 15),
});
const anyWords = fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -3_000_000, max: 3_000_000 }));
const labelling = { steps: [1, 2, 7, 14], anchor: 0, textOf: (index) => formatFullDate(TODAY + index) };
const columnsOf = (...stacks) =>
  stacks.map((values) => values.map((value, index) => ({ phase: PHASES[index % PHASES.length], value })));

function expectReadable({ labels, ticks }, { width, height, fontSize }, hasZero = true) {
  expect(labels.length).toBeGreaterThan(0);
  const edges = labels
    .toSorted((a, b) => a.x - b.x)
    .flatMap((label) => [label.x - label.width / 2, label.x + label.width / 2]);
  const across = [-1e-6, ...edges, width + 1e-6];
  expect(across).toEqual(across.toSorted((a, b) => a - b));
  const down = [0, ...ticks.toReversed().flatMap(({ y }) => [y - fontSize / 2, y + fontSize / 2]), height];
  expect(down).toEqual(down.toSorted((a, b) => a - b));
  expect(new Set(ticks.map(({ text }) => text)).size).toBe(ticks.length);
  if (hasZero) expect(ticks.map(({ text }) => text)).toContain('0');
}

describe('columns', () => {
  test('any data stays inside the canvas, with labels that neither touch nor clip', () => {
    const anyStacks = fc.array(fc.array(anyWords, { maxLength: 4 }), { minLength: 1, maxLength: 180 });
    fc.assert(
      fc.property(anyStacks, fc.option(fc.nat(100_000)), anyCanvas, (stacks, guide, canvas) => {
        const layout = layOutColumns(
          { columns: columnsOf(...stacks), labelling, guide, hasTicks: true },
          canvas,
        );
        expectReadable(layout, canvas);
        const strays = layout.boxes.filter(
          ({ x, y, width, height }) =>
            !(
              x >= layout.plot.x - 1e-6 &&
              x + width <= canvas.width + 1e-6 &&
              y >= -1e-6 &&
              height >= 1 &&
              y + height < canvas.height - canvas.fontSize
            ),
        );
        expect(strays).toEqual([]);
        expect(JSON.stringify(pathsByPhase(layout.boxes))).not.toMatch(/NaN|Infinity/);
      }),
      { numRuns: 300 },
    );
  });

  test('gains stack above zero and cuts hang below, in proportion', () => {
    const { boxes, yOf } = layOutColumns({ columns: columnsOf([600, -200, 400]), labelling }, PHONE);
    const [first, cut, second] = boxes;
    expect([first.y, first.y + first.height, second.y, cut.y, cut.y + cut.height]).toEqual(
      [600, 0, 1000, 0, -200].map((value) => expect.closeTo(yOf(value))),
    );
  });

  test('with only cuts, zero is the top of the axis', () => {
    const { ticks } = layOutColumns({ columns: columnsOf([-900], [-300]), labelling }, PHONE);
    expect(ticks.at(-1).text).toBe('0');
  });

  test.each([
    [120, '100m'],
    [121, '2h'],
    [1500, '20h'],
  ])('an axis of %i minutes has the tick %s', (minutes, tick) => {
    const { ticks, boxes, yOf } = layOutColumns(
      { columns: columnsOf([minutes]), labelling, isTime: true },
      PHONE,
    );
    expect(ticks.find(({ text }) => text === tick).y).toBeCloseTo(
      yOf(parseInt(tick) * (tick.endsWith('h') ? 60 : 1)),
    );
    expect(boxes[0].y).toBeCloseTo(yOf(minutes));
  });

  test('a touch picks the column under it, or the nearest end', () => {
    const layout = layOutColumns({ columns: columnsOf([1], [2], [3]), labelling }, PHONE);
    expect([-20, layout.boxes[1].x, 900].map((x) => columnAt(x, layout))).toEqual([0, 1, 2]);
  });
});

describe('ring', () => {
  const ringOf = (sizes) => layOutRing(Object.keys(sizes), (key) => sizes[key], 50);

  test('slices go clockwise from the top, and an empty one is left out', () => {
    const slices = ringOf({ a: 1, b: 0, c: 3 });
    expect(slices.map(({ key, endAngle }) => [key, endAngle / Math.PI])).toEqual([
      ['a', 0.5],
      ['c', 2],
    ]);
    const touched = [
      { x: 80, y: 20 },
      { x: 5, y: 50 },
      { x: 50, y: 50 },
    ];
    expect(touched.map((point) => sliceAt(point, slices, 50))).toEqual(['a', 'c', undefined]);
  });

  test('a tiny share is wide enough to see, and no time draws nothing', () => {
    expect(ringOf({ a: 1, b: 1e9 })[0].endAngle).toBeGreaterThan(0.05);
    expect(ringOf({ a: 0 })).toEqual([]);
  });
});

describe('heat grid', () => {
  const calendar = { today: TODAY, weekStart: 'mon' };
  const grid = layOutHeatGrid(heatYearAround(TODAY, heatBoundsOf([], calendar)), 11);

  test('covers a year of whole weeks up to today, and a touch finds each day', () => {
    expect(Object.values(grid.range).map(isoOfDay)).toEqual(['2026-01-05', '2027-01-06']);
    for (let day = grid.range.first; day <= TODAY; day++) expect(dayAt(cellOf(day, grid), grid)).toBe(day);
    expect(dayAt({ x: grid.width, y: grid.height }, grid)).toBe(TODAY);
  });

  test('every day back to the first session lies in a year that starts on the first weekday', () => {
    fc.assert(
      fc.property(fc.nat(4000), fc.nat(), fc.nat(6), (age, pick, later) => {
        const today = TODAY + later;
        const bounds = heatBoundsOf([noDayTotals(today - age)], { ...calendar, today });
        const day = today - (pick % (age + 1));
        const { first, last } = heatYearAround(day, bounds);
        expect([first <= day, day <= last, last <= today, last - first < 371, weekdayOf(first)]).toEqual([
          true,
          true,
          true,
          true,
          1,
        ]);
      }),
    );
  });

  test('days with no time are shaded by their words', () => {
    const days = [900, 0, -400, 100].map((words, day) => ({ ...noDayTotals(day), words }));
    expect(heatLevelsOf(days, { first: 0, last: 9 })).toEqual([[1], [3], [2], [0]]);
  });

  test('one marathon leaves the other days their shades, and equal days share one', () => {
    const levelsOf = (...times) =>
      heatLevelsOf(
        times.map((ms, day) => ({ ...noDayTotals(day), ms })),
        { first: 0, last: 9 },
      );
    expect(levelsOf(10, 86_400_000, 30, 20)).toEqual([[0], [3], [2], [1]]);
    expect(levelsOf(5, 5, 5, 900)).toEqual([[], [0, 1, 2], [], [3]]);
  });
});

describe('progress chart', () => {
  function runningOf(days, start) {
    const wordsOn = new Map(days.map(({ day, words }) => [day, words]));
    const [first, last] = [Math.min(TODAY, ...wordsOn.keys()), Math.max(TODAY, ...wordsOn.keys())];
    let total = start;
    const totals = Array.from(
      { length: last - first + 1 },
      (_, index) => (total += wordsOn.get(first + index) ?? 0),
    );
    return { first, last, start, totals };
  }

  test('any history, deadline and projection stays inside the canvas', () => {
    const anyDay = fc.integer({ min: TODAY - 3650, max: TODAY + 3 });
    const anyProject = fc.record({
      days: fc.uniqueArray(fc.record({ day: anyDay, words: anyWords }), { selector: ({ day }) => day }),
      startCount: fc.nat(100_000),
      target: fc.option(fc.integer({ min: 1, max: 10_000_000 })),
      deadline: fc.option(fc.integer({ min: TODAY - 4000, max: TODAY + 60_000 })),
      falls: fc.boolean(),
      ahead: fc.array(fc.integer({ min: TODAY + 3, max: TODAY + 36_500 }), { minLength: 2, maxLength: 3 }),
    });
    fc.assert(
      fc.property(anyProject, anyCanvas, ({ days, startCount, ahead, ...goals }, canvas) => {
        const running = runningOf(days, startCount);
        const [earliest, finish, latest = null] = ahead.toSorted((a, b) => a - b);
        goals.forecast = goals.target === null ? null : { finish, range: { earliest, latest } };
        const layout = layOutProgressChart({ ...goals, running, today: TODAY }, canvas);
        expectReadable(layout, canvas, !goals.falls);
        const drawn = [
          layout.linePath,
          layout.areaPath,
          layout.evenPacePath,
          layout.likelyPath,
          layout.rangePath,
        ].join('');
        const points = drawn
          .split(/[MLZ]/)
          .filter(Boolean)
          .map((pair) => pair.split(',').map(Number));
        expect(
          points.filter(([x, y]) => !(x >= 0 && x <= canvas.width && y >= 0 && y <= canvas.height)),
        ).toEqual([]);
      }),
      { numRuns: 100, endOnFailure: true },
    );
  });

  const forecast = { finish: TODAY + 9, range: { earliest: TODAY + 2, latest: TODAY + 12 } };
  const goals = { target: 1200, falls: false, deadline: TODAY + 6, forecast, today: TODAY };
  const layoutFrom = (first) =>
    layOutProgressChart(
      {
        ...goals,
        running: runningOf(
          [first, TODAY].map((day) => ({ day, words: 300 })),
          0,
        ),
      },
      PHONE,
    );

  test('a cut is drawn on an axis that does not go down to zero', () => {
    const running = runningOf([{ day: TODAY, words: -900 }], 92_000);
    const { ticks, baseline, plot } = layOutProgressChart(
      { ...goals, target: 84_000, falls: true, running },
      PHONE,
    );
    expect(ticks[0].text).toBe('84k');
    expect(baseline).toBeCloseTo(plot.y + plot.height);
  });

  test('the deadline, the likely finish and the ends of its range are on their own days', () => {
    const layout = layoutFrom(TODAY - 1);
    const { x } = layout.pointOn(TODAY);
    const arrival = (daysAhead) => ({
      x: expect.closeTo(x + daysAhead * (x - layout.pointOn(TODAY - 1).x)),
      y: layout.yOf(1200),
    });
    expect(layout.finish).toEqual(arrival(9));
    expect(layout.deadlineX).toEqual(arrival(6).x);
    const [, best, , worst] = layout.rangePath.match(/[\d.]+(?=,)/g).map(Number);
    const dayWidth = x - layout.pointOn(TODAY - 1).x;
    expect([best, worst].map((end) => Math.round((end - x) / dayWidth))).toEqual([2, 12]);
    expect(layout.dayAt(PHONE.width)).toBe(TODAY);
  });

  test('every day of ten years can be selected', () => {
    const layout = layoutFrom(TODAY - 3650);
    const days = Array.from({ length: 3651 }, (_, ago) => TODAY - ago);
    expect(days.map((day) => layout.dayAt(layout.pointOn(day).x))).toEqual(days);
  });
});
