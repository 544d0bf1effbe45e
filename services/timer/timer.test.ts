import fc from 'fast-check';

import { sessionSchema } from '@/domain/records';
import { durationSeconds } from '@/domain/sessions/measures';
import { mayBeForgotten } from '@/domain/timer/corrections';
import { pause, resume } from '@/domain/timer/state';
import { relabelled } from '@/domain/timer/subject';
import { NOON, openTestStore, updateRecord } from '@/testing/device/store';
import { aProject, aTask } from '@/testing/records';
import { openSessionForm } from '@/testing/forms/session-form';

import { PROFILE } from '../account/profile';
import { readSetting, writeSetting } from '../database/settings';
import { deleteRecord, writeRecord } from '../database/write';
import { readUnsavedParts, writeTyping } from '../unsaved/unsaved-forms';
import { showElapsed } from './shown-time';
import {
  attachFix,
  changeActiveTimer,
  chooseSubject,
  continueTiming,
  finishTimer,
  moveStart,
  startTimer,
  switchFromNow,
  TIMER,
  typeOnTimer,
} from './timer';
import { noteReturn, watchClock } from './watch';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const UTC = { timeZone: 'UTC', dayEndHour: 0 };
const [novel, essay] = [aProject(), aProject()];

async function openTimer(subject = {}) {
  const clock = { now: NOON };
  const store = await openTestStore({ now: () => clock.now });
  for (const project of [novel, essay]) await writeRecord(store, 'projects', project);
  await chooseSubject(store, subject);
  const read = () => readSetting(store, TIMER);
  const moves = {
    start: () => startTimer(store, novel.id, store.newId()),
    pause: () => changeActiveTimer(store, pause),
    resume: () => changeActiveTimer(store, resume),
    finish: () => finishTimer(store),
    async switch() {
      await chooseSubject(store, { phase: (await read()).phase === 'writing' ? 'editing' : 'writing' });
      await switchFromNow(store);
    },
  };
  return {
    store,
    clock,
    moves,
    read,
    /** Each step is the name of a move, or minutes to wait. */
    async run(...steps) {
      for (const step of steps) {
        if (typeof step === 'number') clock.now += step * MINUTE;
        else await moves[step]();
      }
    },
    shown: async () => showElapsed(store, await read()),
    unsavedParts: () => readUnsavedParts(store),
    minutes: async () => (await readUnsavedParts(store)).map((part) => durationSeconds(part) / 60),
  };
}

const scripts = (jump) =>
  fc.array(fc.tuple(jump, fc.constantFrom('start', 'pause', 'resume', 'switch', 'finish')), {
    maxLength: 25,
    size: 'max',
  });

describe('the clock', () => {
  test('whatever the clock does, the unsaved parts add up to the time that it moved forwards while running', async () => {
    await fc.assert(
      fc.asyncProperty(scripts(fc.integer({ min: -4000, max: 8000 })), async (script) => {
        const { clock, moves, read, shown, unsavedParts } = await openTimer();
        let worked = 0;
        for (const [seconds, move] of [...script, [1, 'finish']]) {
          if ((await read()).status === 'running') worked += Math.max(0, seconds);
          clock.now += seconds * 1000;
          await moves[move]();
          const counting = (await read()).status === 'idle' ? 0 : await shown();
          expect((await unsavedParts()).reduce((sum, part) => sum + durationSeconds(part), counting)).toBe(
            worked,
          );
        }
      }),
      { numRuns: 60 },
    );
  });

  test('set back an hour after 20 minutes, it reads 20:00 and goes on counting', async () => {
    const { store, clock, run, read, shown, unsavedParts } = await openTimer();
    await run('start', 20);
    const look = watchClock(store, await read());
    expect(await shown()).toBe(1200);
    clock.now -= HOUR;
    expect(await shown()).toBe(1200);
    await look(true);
    await run(5);
    expect(await shown()).toBe(1500);
    await run('finish');
    expect(await unsavedParts()).toMatchObject([{ startAt: clock.now - 25 * MINUTE, endAt: clock.now }]);
  });

  test('the time shown on leaving the app outlives a kill and a clock set back', async () => {
    const { store, clock, run, read } = await openTimer();
    await run('start', 20);
    const look = watchClock(store, await read());
    await look(true);
    clock.now += 3000;
    await look(false);
    clock.now -= HOUR;
    const reopened = { ...store };
    expect(showElapsed(reopened, await noteReturn(reopened))).toBe(1203);
  });

  test('a tap that waits for a busy database counts from the tap, and moves nothing', async () => {
    const { store, clock, moves, run, read } = await openTimer();
    await run('start', 20);
    const running = await read();
    const pausing = moves.pause();
    clock.now += 5000;
    showElapsed(store, running);
    expect(await pausing).toMatchObject({ startedAt: NOON, pauseStartedAt: NOON + 20 * MINUTE });
  });

  test('a second Start or Finish changes nothing', async () => {
    const { moves, run, read, minutes } = await openTimer();
    const { sessionId } = await moves.start();
    await run(5, 'start');
    expect(await read()).toMatchObject({ status: 'running', sessionId, startedAt: NOON });
    expect((await Promise.all([moves.finish(), moves.finish()])).map(({ length }) => length)).toEqual([1, 0]);
    expect(await minutes()).toEqual([5]);
  });

  test('finishing while paused ends the session where the pause began', async () => {
    const { run, unsavedParts } = await openTimer();
    await run('start', 10, 'pause', 2, 'resume', 20, 'pause', 600, 'finish');
    expect(await unsavedParts()).toMatchObject([{ endAt: NOON + 32 * MINUTE, pausedSeconds: 120 }]);
  });

  test('the session keeps the zone that it was started in', async () => {
    const { run, unsavedParts } = await openTimer();
    setTimeZone('America/New_York');
    await run('start', 30);
    setTimeZone('Europe/London');
    await run('finish');
    expect(await unsavedParts()).toMatchObject([{ timeZone: 'America/New_York' }]);
  });

  test.each([
    ['running', null, 30 * 60],
    ['paused', NOON + 20 * MINUTE, 18 * 60],
  ])('a %s timer of format 1 keeps its time', async (status, pauseStartedAt, seconds) => {
    const { store, run, shown, unsavedParts } = await openTimer();
    await writeSetting(store, TIMER, {
      status,
      projectId: novel.id,
      phase: 'editing',
      taskId: null,
      sessionId: store.newId(),
      startedAt: NOON,
      pausedSeconds: 120,
      pauseStartedAt,
      changedAt: NOON + 20 * MINUTE,
      fix: null,
      placeName: 'Shed',
    });
    await run(32);
    expect(await shown()).toBe(seconds);
    await run('finish');
    const [part] = await unsavedParts();
    expect(sessionSchema.parse({ ...part, updatedAt: NOON, deletedAt: null }).placeName).toBe('Shed');
    expect([durationSeconds(part), part.pausedSeconds]).toEqual([seconds, 120]);
  });
});

test('notes are stored soon after they are typed, and a Finish before then takes them along', async () => {
  const { store, moves, read } = await openTimer();
  const { sessionId } = await moves.start();
  const type = (notes) => typeOnTimer(store, { sessionId, notes, placeName: '' });
  await Promise.all(['T', 'Th', 'The'].map(type));
  expect((await read()).notes).toBe('The');

  const typing = type('The quay');
  expect(await moves.finish()).toMatchObject([{ notes: 'The quay' }]);
  await moves.start();
  await typing;
  expect((await read()).notes).toBe('');
});

describe('changing the subject', () => {
  test('30 minutes of Outlining and 45 of Writing make two parts with no gap, each with its notes', async () => {
    const { store, run, moves } = await openTimer({ phase: 'outlining' });
    await run('start', 30);
    await changeActiveTimer(store, (timer) => ({ ...timer, notes: 'Act two', placeName: 'Shed' }));
    expect(await chooseSubject(store, { phase: 'writing' })).toMatchObject({ phase: 'outlining' });
    await Promise.all([switchFromNow(store), switchFromNow(store)]);
    await run(45);
    expect(await moves.finish()).toMatchObject([
      { phase: 'outlining', startAt: NOON, endAt: NOON + 30 * MINUTE, notes: 'Act two', placeName: 'Shed' },
      {
        phase: 'writing',
        startAt: NOON + 30 * MINUTE,
        endAt: NOON + 75 * MINUTE,
        notes: '',
        placeName: 'Shed',
      },
    ]);
  });

  test('the other answer, the first minute and a deleted project each relabel it all', async () => {
    const { store, run, unsavedParts } = await openTimer();
    await run('start', 0.5);
    expect(await chooseSubject(store, { phase: 'research' })).toMatchObject({
      phase: 'research',
      proposed: null,
    });
    await run(10);
    await chooseSubject(store, { phase: 'editing' });
    await changeActiveTimer(store, relabelled);
    await deleteRecord(store, 'projects', novel.id);
    await chooseSubject(store, { projectId: essay.id });
    await run('finish');
    expect(await unsavedParts()).toMatchObject([{ projectId: essay.id, phase: 'editing', startAt: NOON }]);
  });

  test('a switch while paused begins the next part at Resume, and one that is never used leaves no unsaved part', async () => {
    const { run, unsavedParts, minutes } = await openTimer();
    await run('start', 10, 'pause', 5, 'switch', 5, 'resume', 20, 'pause', 'switch', 5, 'finish');
    expect(await minutes()).toEqual([10, 20]);
    expect((await unsavedParts())[1]).toMatchObject({ startAt: NOON + 20 * MINUTE, pausedSeconds: 0 });
  });

  test('opening what is already being timed asks nothing, and another task asks', async () => {
    const [first, second] = [aTask(novel), aTask(novel)];
    const { store, run, unsavedParts } = await openTimer();
    await writeRecord(store, 'tasks', first);
    await chooseSubject(store, { taskId: first.id });
    await run('start', 10);
    expect((await chooseSubject(store, { projectId: novel.id }, { afresh: true })).proposed).toBeNull();
    await chooseSubject(
      store,
      { projectId: novel.id, phase: 'writing', taskId: second.id },
      { afresh: true },
    );
    await switchFromNow(store);
    await run(5, 'finish');
    expect((await unsavedParts()).map(({ taskId }) => taskId)).toEqual([first.id, second.id]);
  });

  test('Start takes a choice that the screen has yet to show, but not an archived project', async () => {
    const { store, moves } = await openTimer();
    const [, started] = await Promise.all([
      chooseSubject(store, { projectId: essay.id, phase: 'editing' }),
      moves.start(),
    ]);
    expect(started).toMatchObject({ projectId: essay.id, phase: 'editing' });
    await moves.finish();
    await updateRecord(store, 'projects', essay.id, { status: 'archived' });
    expect(await moves.start()).toMatchObject({ projectId: novel.id });
  });

  test('a phase chosen on the idle timer applies to the project that its task has moved to', async () => {
    const { store } = await openTimer();
    const task = aTask(novel);
    await writeRecord(store, 'tasks', task);
    await chooseSubject(store, { projectId: novel.id, phase: 'writing', taskId: task.id });
    await updateRecord(store, 'tasks', task.id, { projectId: essay.id });
    expect(await chooseSubject(store, { phase: 'editing' })).toMatchObject({
      projectId: essay.id,
      phase: 'editing',
      taskId: task.id,
    });
  });
});

test('a saved session sets the idle timer, unless an open task is waiting on it', async () => {
  const { store, read } = await openTimer();
  const task = aTask(novel);
  const logEssay = async () =>
    (await openSessionForm(store, { projectId: essay.id })).type({ wordsEnd: '1200' }).save();
  await writeRecord(store, 'tasks', task);
  await chooseSubject(store, { projectId: novel.id, phase: 'writing', taskId: task.id });
  await logEssay();
  expect(await read()).toMatchObject({ projectId: novel.id, taskId: task.id });
  await deleteRecord(store, 'tasks', task.id);
  await logEssay();
  expect(await read()).toMatchObject({ projectId: essay.id, taskId: null });
});

describe('corrections', () => {
  test('the start moves either way, and a pause before it no longer counts', async () => {
    const { store, run, shown } = await openTimer();
    await run('start', 10, 'pause', 10, 'resume', 10);
    await moveStart(store, NOON + 25 * MINUTE);
    expect(await shown()).toBe(5 * 60);
    await moveStart(store, NOON - 15 * MINUTE);
    expect(await shown()).toBe(35 * 60);
  });

  test.each([
    [NaN, 'Enter a date'],
    [NOON + 31 * MINUTE, 'future'],
    [NOON + 25 * MINUTE, 'before the timer was paused'],
    [NOON - 25 * HOUR, '24 hours'],
    [NOON + 5 * MINUTE, 'The part before this one'],
  ])('a start at %d is refused', async (instant, reason) => {
    const { store, run, shown } = await openTimer();
    await run('start', 10, 'switch', 10, 'pause', 10);
    await expect(moveStart(store, instant)).rejects.toThrow(reason);
    expect(await shown()).toBe(600);
  });

  test.each([
    [8, 8, 0],
    [12, 10, 0],
    [45, 45, 300],
  ])('stopping at minute %d ends at minute %d, with only the pauses before it', async (stop, end, paused) => {
    const { store, run } = await openTimer();
    await run('start', 10, 'pause', 5, 'resume', 600, 'pause', 5, 'resume', 1);
    await expect(finishTimer(store, NOON)).rejects.toThrow('not after the start');
    await expect(finishTimer(store, NOON + 11 * HOUR)).rejects.toThrow('future');
    expect(await finishTimer(store, NOON + stop * MINUTE)).toMatchObject([
      { endAt: NOON + end * MINUTE, pausedSeconds: paused },
    ]);
  });

  test('it asks after three hours of counting, and on a return the next day', async () => {
    const { store, clock, run, read } = await openTimer();
    const asks = async (rules = UTC) => mayBeForgotten(await read(), clock.now, rules);
    await run('start', 60, 'pause', 240, 'resume', 119);
    expect(await asks()).toBe(false);
    await run(1, 'pause');
    expect(await asks()).toBe(true);

    await run('finish');
    clock.now = Date.parse('2027-01-06T23:51Z');
    await run('start', 30);
    expect(await asks()).toBe(false);
    await noteReturn(store);
    expect([await asks(), await asks({ ...UTC, dayEndHour: 3 })]).toEqual([true, false]);
  });

  test('Continue from the first part’s form resumes the last part, with what was typed on it', async () => {
    const { store, run, moves, read, shown, minutes } = await openTimer();
    await run('start', 30, 'switch', 10);
    const [first, last] = await moves.finish();
    await writeTyping(store, { form: 'sessions', id: last.id }, { notes: 'Typed' });
    await run(2);
    await Promise.all([continueTiming(store, first), continueTiming(store, first)]);
    expect(await read()).toMatchObject({ status: 'running', sessionId: last.id, notes: 'Typed' });
    expect([await shown(), await minutes()]).toEqual([600, [30]]);
    await run(5, 'finish');
    expect(await minutes()).toEqual([30, 15]);
  });

  test('a run cannot be continued once it is saved, or an hour on', async () => {
    const { store, run, moves } = await openTimer();
    await run('start', 30);
    const [saved] = await moves.finish();
    await (await openSessionForm(store, { unsaved: saved.id })).save();
    expect((await continueTiming(store, saved)).status).toBe('idle');
    await run('start', 30);
    const [old] = await moves.finish();
    await run(61);
    expect((await continueTiming(store, old)).status).toBe('idle');
  });
});

test('after a lapse a timer can be finished, and its unsaved part outlives the refused save', async () => {
  const { store, run, moves, minutes } = await openTimer();
  await run('start', 1);
  await writeSetting(store, PROFILE, PROFILE.initial);
  const [session] = await moves.finish();
  await expect((await openSessionForm(store, { unsaved: session.id })).save()).rejects.toThrow(
    'subscription',
  );
  expect(await minutes()).toEqual([1]);
});

test('a late fix goes to its own session, and only the first counts', async () => {
  const { store, run, read, unsavedParts } = await openTimer();
  await run('start', 1, 'finish', 'start');
  const [{ id }] = await unsavedParts();
  await attachFix(store, id, { latitude: 1, longitude: 2 });
  await attachFix(store, id, { latitude: 3, longitude: 4 });
  expect(await unsavedParts()).toMatchObject([{ latitude: 1, longitude: 2 }]);
  expect((await read()).fix).toBeNull();
});
