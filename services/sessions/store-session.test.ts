import { describeOutcome } from '@/domain/sessions/count-wording';
import { speedOf } from '@/domain/sessions/measures';
import { wordsLeftBy } from '@/domain/sessions/untimed-entry';
import { NOON, updateRecord } from '@/testing/device/store';
import { aProject, aSession } from '@/testing/records';
import { readProject } from '@/testing/forms/session-form';
import { FRIDAY, MONDAY, TUESDAY, WEDNESDAY, writerWith } from '@/testing/forms/writer';

import { readLiveRecord } from '../database/reads';
import { deleteRecord, writeRecord } from '../database/write';
import { addUnsavedPart, readUnsavedForms } from '../unsaved/unsaved-forms';
import { deleteSession } from './store-session';

const at = (time) => Date.parse(`2027-01-06T${time}Z`);

describe('the total ends on the manuscript’s count', () => {
  test('when days are logged out of order', async () => {
    const { log, open, shown } = await writerWith(10_000);
    await log({ day: FRIDAY, phase: 'editing', wordsEnd: '11,700' });
    await log({ day: MONDAY, wordsEnd: '10,800' });
    const form = await open({ day: WEDNESDAY, wordsEnd: '12,000' });
    expect(form.knockOns()).toEqual(['Friday’s session becomes −300 instead of +900.']);
    await form.save();
    expect(await shown()).toMatchObject({ total: 11_700, changes: [800, 1200, -300] });
  });

  test('when an earlier count is corrected', async () => {
    const { log, shown } = await writerWith(12_000);
    const { id } = await log({ day: MONDAY, wordsEnd: '12,090' });
    await log({ day: TUESDAY, wordsEnd: '13,500' });
    await log({ wordsEnd: '12,900' }, { id });
    expect(await shown()).toMatchObject({ total: 13_500, changes: [900, 600] });
  });

  test('when the newer of two timed sessions is saved first', async () => {
    const { store, project, log, shown } = await writerWith(13_700);
    const [older, newer] = ['09:00', '10:00'].map((time) =>
      aSession(project, { startAt: at(time), wordsAdded: 0, source: 'timer' }),
    );
    for (const unsaved of [older, newer]) await addUnsavedPart(store, unsaved);
    await log({ wordsEnd: '14,500' }, { unsaved: newer.id });
    await log({ wordsEnd: '14,200' }, { unsaved: older.id });
    expect(await shown()).toMatchObject({ total: 14_500, changes: [500, 300] });
    expect(await readUnsavedForms(store)).toEqual([]);
  });

  test('when two sessions end in the same minute, even on a lower count', async () => {
    const { log, shown } = await writerWith(1000);
    const times = { timeBy: 'clock', start: '09:00', end: '10:00' };
    for (const wordsEnd of ['1,900', '1,600', '1,700']) await log({ ...times, wordsEnd });
    expect(await shown()).toMatchObject({ total: 1700, changes: [900, -300, 100] });
  });

  test('when the timer runs after a count that was logged by hand that morning', async () => {
    const { store, project, open, log, shown } = await writerWith(1000);
    store.now = () => at('08:00');
    await log({ wordsEnd: '1,600' });
    store.now = () => NOON;
    const timed = aSession(project, { wordsAdded: 0, source: 'timer' });
    await addUnsavedPart(store, timed);
    const form = await open({ wordsEnd: '1,500' }, { unsaved: timed.id });
    expect(form.read().counting).toMatchObject({ running: 1600, questions: [] });
    await form.save();
    expect((await shown()).total).toBe(1500);
  });
});

test('a count alone has no speed, and the next form opens in the way last used', async () => {
  const { log, open } = await writerWith(1000);
  const session = await log({ wordsEnd: '2,150' });
  expect([session.timing, session.wordsAdded, speedOf(session)]).toEqual(['none', 1150, null]);
  await log({ timeBy: 'clock', start: '11:00', end: '11:30' });
  const form = await open();
  expect(form.values.timeBy).toBe('clock');
  expect(form.read().times.timing).toBe('none');
});

test('on a day with a closing count, the order in which counts rise is chosen, and can be changed', async () => {
  const { log, open, shown } = await writerWith(1000);
  const { id } = await log({ wordsEnd: '2,000' });
  const form = await open({ wordsEnd: '1,600' });
  expect(form.read().counting).toMatchObject({ questions: [{ after: false }], outcome: { total: 2000 } });
  form.type({ order: { id, after: true } });
  const cut = await form.save();
  expect(await shown()).toMatchObject({ total: 1600, changes: [1000, -400] });
  await log({ notes: 'Only a note', minutes: '20' }, { id: cut.id });
  expect((await shown()).total).toBe(1600);
});

test('a typed start stays, and clearing it makes the session follow', async () => {
  const { log, shown } = await writerWith(1000);
  const { id } = await log({ day: TUESDAY, wordsStart: '0', wordsEnd: '700' });
  await log({ day: MONDAY, wordsStart: '1000', wordsEnd: '1,200' });
  expect(await shown()).toMatchObject({ total: 1900, sessions: [{ wordsStart: null }, { wordsStart: 0 }] });
  await log({ wordsStart: '' }, { id });
  expect(await shown()).toMatchObject({ total: 700, changes: [200, -500] });
});

test('a note can be saved on a session whose worked-out change is beyond the limit', async () => {
  const { store, project, log, shown } = await writerWith(150_000);
  const { id } = await log({ wordsEnd: '150,500' });
  await updateRecord(store, 'projects', project.id, { startCount: 0 });
  await log({ notes: 'Still here' }, { id });
  expect(await shown()).toMatchObject({ changes: [150_500], sessions: [{ noteStart: 'Still here' }] });
});

test('research words can be kept out of the manuscript’s count', async () => {
  const { log, open, shown } = await writerWith(1000);
  await log({ day: MONDAY, phase: 'research', countBy: 'change', added: '300' });
  await (await open({ wordsEnd: '1,500' })).tap('Those are not in the manuscript').save();
  expect(await shown()).toMatchObject({ total: 1500, changes: [300, 500] });
  expect((await open({ wordsEnd: '1,600' })).caution()).toBeUndefined();
});

test('of two counts on a day with no times, a lower one in Editing is a cut', async () => {
  const { log, shown } = await writerWith(5000);
  await log({ wordsEnd: '6,000' });
  await log({ phase: 'editing', wordsEnd: '5,400' });
  expect(await shown()).toMatchObject({ total: 5400, changes: [1000, -600] });
});

describe('a session that leaves', () => {
  async function twoDays() {
    const writer = await writerWith(1000);
    const { id } = await writer.log({ day: WEDNESDAY, minutes: '60', wordsEnd: '1,800' });
    await writer.log({ day: FRIDAY, minutes: '30', wordsEnd: '2,000' });
    return { ...writer, id };
  }

  test('by deletion says what moves, and can leave its words on their day', async () => {
    const first = await twoDays();
    const form = await first.open({}, { id: first.id });
    const { calendar } = form.context;
    expect(describeOutcome(await form.remove(), calendar)).toBe(
      'Friday’s session becomes +1,000 instead of +200. The total stays at 2,000.',
    );
    const { store, id, shown } = await twoDays();
    await deleteSession(store, id, wordsLeftBy((await shown()).sessions[0], calendar));
    expect(await shown()).toMatchObject({
      changes: [800, 200],
      sessions: [{ timing: 'none' }, { timing: 'length' }],
    });
  });

  test('for the right project keeps its count', async () => {
    const { store, log, shown } = await writerWith(14_000);
    const right = aProject({ startCount: 15_000, createdAt: 0 });
    await writeRecord(store, 'projects', right);
    const { id } = await log({ wordsEnd: '15,700' });
    await log({ projectId: right.id }, { id });
    expect(await readProject(store, right.id)).toMatchObject({ total: 15_700, changes: [700] });
    expect((await shown()).total).toBe(14_000);
  });

  test('for another project can leave its words too', async () => {
    const { store, id, open, shown } = await twoDays();
    const essay = aProject({ startCount: 0 });
    await writeRecord(store, 'projects', essay);
    const form = await open({ projectId: essay.id }, { id });
    expect(form.knockOns()).toEqual([expect.stringContaining('In “Novel”: Friday’s session becomes +1,000')]);
    await form.type({ leaveWords: true }).save();
    expect((await shown()).changes).toEqual([800, 200]);
  });
});

describe('while a session is being edited', () => {
  test('another device’s change to another field is kept', async () => {
    const { store, log, open } = await writerWith(1000);
    const { id } = await log({ wordsEnd: '1,600' });
    const form = await open({ minutes: '45' }, { id });
    await updateRecord(store, 'sessions', id, { notes: 'From the tablet', wordsEnd: 1700 });
    await form.save();
    expect(await readLiveRecord(store, 'sessions', id)).toMatchObject({
      timing: 'length',
      notes: 'From the tablet',
      wordsEnd: 1700,
    });
  });

  test('its deletion is reported, and not undone', async () => {
    const { store, log, open, shown } = await writerWith(1000);
    const { id } = await log({ wordsEnd: '1,600' });
    const form = await open({ notes: 'Late' }, { id });
    await deleteRecord(store, 'sessions', id);
    await expect(form.save()).rejects.toThrow('has been deleted');
    expect((await shown()).sessions).toEqual([]);
  });
});

test.each([
  ['a count', { wordsStart: null, wordsEnd: '22,500' }, { total: 22_500, changes: [400] }],
  ['words of the start count', { countBy: 'change', added: '500', inStartCount: true }, { total: 22_100 }],
  ['words beyond it', { countBy: 'change', added: '500', inStartCount: false }, { total: 22_600 }],
  ['a new start count', { wordsEnd: '45,400', startCount: 45_000 }, { total: 45_400, changes: [400] }],
])('an unsaved form of format 2 with %s saves as it was left', async (_, typed, expected) => {
  const { open, shown } = await writerWith(22_100, { createdAt: NOON });
  const form = await open();
  Object.assign(form.values, { order: null, startCount: null, inStartCount: null, leaveWords: false }, typed);
  await form.save();
  expect(await shown()).toMatchObject(expected);
});
