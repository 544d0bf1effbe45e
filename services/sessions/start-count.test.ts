import { NOON } from '@/testing/device/store';
import { FRIDAY, MONDAY, TUESDAY, WEDNESDAY, writerWith } from '@/testing/forms/writer';

const newToday = () => writerWith(22_100, { createdAt: NOON - 60_000 });
const added = (day, words) => ({ day, countBy: 'change', [words < 0 ? 'cut' : 'added']: String(words) });

/** Gives what Save asked about, each time. */
async function backFill({ open }, inStartCount, entries) {
  const asked = [];
  for (const typed of entries) {
    const form = await open(typed);
    asked.push(form.read().save.askAbout);
    if (asked.at(-1)) form.type({ inStartCount });
    await form.save();
  }
  return asked;
}

describe('words from before the project was created', () => {
  test.each([
    [true, 22_100],
    [false, 24_200],
    [MONDAY, 23_200],
  ])('are asked about once, and %p makes the total %p', async (answer, total) => {
    const writer = await newToday();
    const entries = [added(MONDAY, 1000), added(TUESDAY, 1500), added(WEDNESDAY, -400)];
    expect(await backFill(writer, answer, entries)).toEqual([22_100, undefined, undefined]);
    expect(await writer.shown()).toMatchObject({
      total,
      changes: [1000, 1500, -400],
      project: { startCount: 22_100 },
    });
  });

  test('as closing counts make no other session, and the first has no change or speed', async () => {
    const writer = await newToday();
    const counts = { [MONDAY]: '9,000', [TUESDAY]: '10,500', '2027-01-06': '22,100' };
    const entries = Object.entries(counts).map(([day, wordsEnd]) => ({ day, minutes: '60', wordsEnd }));
    expect((await writer.open(entries[0])).caution()).toBeUndefined();
    await backFill(writer, true, entries);
    expect(await writer.shown()).toMatchObject({
      total: 22_100,
      sessions: [{ changeUnknown: true, speedWords: null }, { wordsAdded: 1500 }, { wordsAdded: 11_600 }],
    });
  });

  test.each([
    ['with no time', {}],
    ['with a clock', { timeBy: 'clock', start: '08:00', end: '09:00' }],
  ])('include this morning’s, %s', async (_, times) => {
    const writer = await newToday();
    const morning = { ...times, wordsStart: '21,500', wordsEnd: '22,100' };
    expect(await backFill(writer, true, [morning])).toEqual([22_100]);
    await writer.log({ wordsEnd: '22,400' });
    expect(await writer.shown()).toMatchObject({ total: 22_400, changes: [600, 300] });
  });

  test('may be two on that very day', async () => {
    const writer = await newToday();
    await backFill(writer, true, [added('2027-01-06', 300)]);
    await writer.log({ ...added('2027-01-06', 200), order: { id: '~', after: false } });
    expect((await writer.shown()).total).toBe(22_100);
  });

  test('leave alone what was added to the start count already', async () => {
    const writer = await newToday();
    expect(await backFill(writer, false, [{ wordsEnd: '22,500' }])).toEqual([undefined]);
    await backFill(writer, true, [added(MONDAY, 1000)]);
    expect(await writer.shown()).toMatchObject({ total: 22_500, changes: [1000, 400] });
  });

  test('are not asked about in Research', async () => {
    expect(await backFill(await newToday(), true, [{ ...added(MONDAY, 300), phase: 'research' }])).toEqual([
      undefined,
    ]);
  });
});

describe('a large first count', () => {
  test('can become the start count, even beyond a session’s limit, and is corrected with it', async () => {
    const { open, log, shown } = await writerWith(0);
    const { id } = await (
      await open({ day: TUESDAY, wordsEnd: '154,000' })
    )
      .tap('This is my start count')
      .save();
    expect(await shown()).toMatchObject({ total: 154_000, sessions: [{ changeUnknown: true }] });
    await (await open({ wordsEnd: '145,000' }, { id })).tap('Correct both').save();
    await log({ day: MONDAY }, { id });
    await log({ day: TUESDAY, wordsEnd: '145,400' });
    expect(await shown()).toMatchObject({
      total: 145_400,
      project: { startCount: 145_000 },
      changes: [0, 400],
    });
  });

  test('is not offered as the start count after other words', async () => {
    const { open, log } = await writerWith(0);
    await log({ day: MONDAY, wordsEnd: '500' });
    expect((await open({ day: FRIDAY, wordsEnd: '45,000' })).fixes()).toEqual([
      'Not all written in this session',
    ]);
  });
});
