import { NOON } from '@/testing/device/store';
import { FRIDAY, MONDAY, TUESDAY, WEDNESDAY, writerWith } from '@/testing/forms/writer';
import { aDraft, aProject } from '@/testing/records';

import { writeRecord } from '../database/write';

const NEW_DRAFT = 'This begins a new draft';
const OTHER_FILE = 'This is another file';
const JUMP = 'Not all written in this session';

async function writerAt(startCount, fields) {
  const writer = await writerWith(startCount, fields);
  return {
    ...writer,
    /** Logs a count, taking that fix. */
    async count(day, wordsEnd, fix) {
      const form = await writer.open({ day, wordsEnd });
      return (fix ? form.tap(fix) : form).save();
    },
    remove: async ({ id }) => (await writer.open({}, { id })).remove(),
  };
}

describe('beginning again', () => {
  test('in an empty file is draft 2, with the same target and no deadline', async () => {
    const { open, count, shown } = await writerAt(60_000, { deadline: '2027-01-31' });
    expect((await open({ wordsEnd: '1,200' })).fixes()).toEqual([
      NEW_DRAFT,
      OTHER_FILE,
      'I added 1,200 words',
    ]);
    await count(MONDAY, '1,200', NEW_DRAFT);
    await count(TUESDAY, '2,500');
    await count(WEDNESDAY, '3,400');
    expect(await shown()).toMatchObject({
      total: 3400,
      changes: [1200, 1300, 900],
      project: { drafts: [{ goal: 'write', startCount: 0, targetWords: 80_000, deadline: null }] },
    });
  });

  test.each(['1,200', '5,000'])('from a typed start of 0 to %s offers a new draft', async (wordsEnd) => {
    const { open, shown } = await writerAt(60_000);
    await (await open({ wordsStart: '0', wordsEnd })).tap(NEW_DRAFT).save();
    const total = Number(wordsEnd.replace(',', ''));
    expect(await shown()).toMatchObject({ total, sessions: [{ wordsStart: null, wordsAdded: total }] });
  });

  test('takes in an earlier session that is logged later, or its first if that is re-dated', async () => {
    const { open, count, shown } = await writerAt(60_000);
    await count(FRIDAY, '2,500', NEW_DRAFT);
    const { id } = await count(WEDNESDAY, '1,200', 'This begins draft 2');
    const form = await open({ day: MONDAY }, { id });
    expect(form.knockOns()).toEqual(['The start of draft 2 moves with it.']);
    await form.save();
    expect(await shown()).toMatchObject({ total: 2500, changes: [1200, 1300], project: { drafts: [{}] } });
  });

  test.each(['that session', 'an earlier one'])(
    'with a start of 0 left as it was becomes a draft from %s',
    async (from) => {
      const { open, log, count, shown } = await writerAt(60_000);
      const { id } = await log({ day: FRIDAY, wordsStart: '0', wordsEnd: '2,500' });
      if (from === 'that session') await (await open({}, { id })).tap(NEW_DRAFT).save();
      await count(MONDAY, '1,200', from === 'that session' ? 'This begins draft 2' : NEW_DRAFT);
      expect(await shown()).toMatchObject({ total: 2500, changes: [1200, 1300] });
    },
  );

  test('with a session that has no clock asks about one of that day that has', async () => {
    const { open, count, shown } = await writerAt(60_000);
    const { id } = await count(MONDAY, '1,200', NEW_DRAFT);
    const times = { timeBy: 'clock', day: MONDAY, start: '09:00', end: '10:00' };
    const form = await open({ ...times, countBy: 'change', added: '500', order: { id, after: false } });
    expect(form.read().counting.questions.at(-1)).toMatchObject({ other: { draftNumber: 2 }, after: true });
    await form.save();
    expect(await shown()).toMatchObject({ total: 1200, changes: [500, 700] });
  });

  test('on too early a day is put right by re-dating that session', async () => {
    const { log, count, shown } = await writerAt(60_000);
    await count(TUESDAY, '60,500');
    const { id } = await count(MONDAY, '1,200', NEW_DRAFT);
    await log({ day: WEDNESDAY }, { id });
    expect(await shown()).toMatchObject({ total: 1200, changes: [500, 1200] });
  });

  test('takes a session with no clock that is logged afterwards, unless it is the old draft’s', async () => {
    const { store, project, log, count, shown } = await writerAt(60_000);
    await writeRecord(store, 'drafts', aDraft(project, { startedAt: NOON - 1000 }));
    const { id } = await count('2027-01-06', '60,400');
    expect((await shown()).total).toBe(60_400);
    await log({ day: FRIDAY }, { id });
    await count('2027-01-06', '300');
    expect(await shown()).toMatchObject({ total: 300, changes: [400, 300] });
  });
});

describe('a typed start that is not the last count', () => {
  test('says what the total will be, and can set it by the count', async () => {
    const { open, shown } = await writerAt(21_000);
    const form = await open({ wordsStart: '21,500', wordsEnd: '23,000' });
    expect(form.caution().message).toMatch(/21,000.*22,500/);
    await form.tap('Same manuscript: use my count').save();
    expect(await shown()).toMatchObject({ total: 23_000, changes: [1500] });
  });
});

describe('a slip', () => {
  test('of 95,000 for 9,500 is queried with no time given', async () => {
    const { open } = await writerAt(9000);
    expect((await open({ wordsEnd: '95,000' })).caution().message).toBe(
      'This is 86,000 words above your last count, 9,000.',
    );
  });

  test.each([undefined, JUMP])(
    'of 30,000 for 3,000 is found from the next count, after the fix %p',
    async (fix) => {
      const { open, log, count, shown } = await writerAt(2500);
      const { id } = await count(MONDAY, '30,000', fix);
      const form = await open({ day: TUESDAY, wordsEnd: '3,800' });
      expect(form.caution().fixes[0].value).toEqual({ openSession: id });
      expect(form.fixes()).not.toContain('I added 3,800 words');
      await log({ wordsEnd: '3,000' }, { id });
      await count(TUESDAY, '3,800');
      expect(await shown()).toMatchObject({ total: 3800, changes: [500, 800] });
    },
  );
});

describe('a jump', () => {
  test('goes to a session logged before it that has the pasted words', async () => {
    const { count, shown } = await writerAt(20_000);
    await count(FRIDAY, '31,000', JUMP);
    await count(MONDAY, '20,400');
    expect((await shown()).sessions[1].changeUnknown).toBe(true);
    await count(TUESDAY, '30,300', JUMP);
    expect(await shown()).toMatchObject({ total: 31_000, changes: [400, 0, 700] });
  });

  test.each(['deleted', 'moved', 're-dated'])(
    'passes to the next count when its session is %s',
    async (fate) => {
      const { store, log, count, remove, shown } = await writerAt(20_000);
      const essay = aProject({ startCount: 0 });
      await writeRecord(store, 'projects', essay);
      const jumped = await count(MONDAY, '30,000', JUMP);
      await count(TUESDAY, '30,500');
      if (fate === 'deleted') await remove(jumped);
      else await log(fate === 'moved' ? { projectId: essay.id } : { day: FRIDAY }, { id: jumped.id });
      expect(await shown()).toMatchObject(
        fate === 're-dated' ? { total: 30_000, changes: [500, -500] } : { total: 30_500, changes: [500] },
      );
    },
  );

  test('that was entered twice leaves no change of 0 behind', async () => {
    const { count, remove, shown } = await writerAt(20_000);
    const first = await count(TUESDAY, '30,500', JUMP);
    await count(TUESDAY, '30,500');
    await remove(first);
    await count(MONDAY, '30,000', JUMP);
    expect(await shown()).toMatchObject({ total: 30_500, changes: [0, 500] });
  });

  test('that was only a stray count goes with it, and so does the one that came back from it', async () => {
    const { count, remove, shown } = await writerAt(20_000);
    const stray = await count(MONDAY, '28,000', JUMP);
    await count(TUESDAY, '20,500', 'Not all cut in this session');
    await remove(stray);
    expect(await shown()).toMatchObject({ total: 20_500, changes: [500] });
  });
});

describe('another file', () => {
  test('adds to the total, and begins with whichever of its sessions is first', async () => {
    const { log, count, remove, shown } = await writerAt(60_000);
    await count(FRIDAY, '2,500', OTHER_FILE);
    const first = await count(TUESDAY, '1,200', OTHER_FILE);
    expect(await shown()).toMatchObject({ total: 62_500, changes: [1200, 1300] });
    const second = await count(WEDNESDAY, '1,500');
    await remove(first);
    expect(await shown()).toMatchObject({ total: 62_500, changes: [1500, 1000] });
    await log({ day: '2027-01-02' }, { id: second.id });
    expect(await shown()).toMatchObject({ total: 61_500, changes: [2500, -1000] });
  });

  test('each day, with starts of 0 typed by hand, stays so', async () => {
    const { log, shown } = await writerAt(60_000);
    await log({ day: FRIDAY, wordsStart: '0', wordsEnd: '900' });
    await log({ day: MONDAY, wordsStart: '0', wordsEnd: '700' });
    expect(await shown()).toMatchObject({ total: 61_600, changes: [700, 900] });
  });
});
