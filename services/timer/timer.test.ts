import fc from 'fast-check';

import { sessionSchema } from '@/domain/records';
import { durationSeconds } from '@/domain/sessions/measures';
import { mayBeForgotten, wantsFix } from '@/domain/timer/corrections';
import { pause } from '@/domain/timer/state';
import { relabelled } from '@/domain/timer/subject';
import { NOON, openTestStore, updateRecord } from '@/testing/device/store';
import { aProject, aTask } from '@/testing/records';
import { openSessionForm } from '@/testing/forms/session-form';

import { PROFILE, setPreference } from '../account/profile';
import { readLiveRecord } from '../database/reads';
import { readSetting, writeSetting } from '../database/settings';
import { deleteRecord, writeRecord } from '../database/write';
import { discardUnsaved, readUnsavedForms, writeTyping } from '../unsaved/unsaved-forms';
import { showElapsed } from './shown-time';
import {
  attachFix,
  changeActiveTimer,
  chooseSubject,
  continueTiming,
  finishTimer,
  moveStart,
  resumeTimer,
  startTimer,
  switchFromNow,
  TIMER,
  typeOnTimer,
} from './timer';
import { watchClock } from './watch';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const [novel, essay] = [aProject(), aProject()];

async function openTimer(subject = {}, lastPhaseOf = () => undefined) {
  const clock = { now: NOON };
  const store = await openTestStore({ now: () => clock.now });
  for (const project of [novel, essay]) await writeRecord(store, 'projects', project);
  await chooseSubject(store, subject);
  const read = () => readSetting(store, TIMER);
  const unsavedParts = async () => (await readUnsavedForms(store)).map(({ session }) => session);
  const moves = {
    start: () => startTimer(store, novel.id, lastPhaseOf),
    pause: () => changeActiveTimer(store, pause),
    resume: () => resumeTimer(store),
    finish: async (stopAt) => ((await finishTimer(store, stopAt)) ? unsavedParts() : []),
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
    unsavedParts,
    minutes: async () => (await unsavedParts()).map((part) => durationSeconds(part) / 60),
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
    expect(showElapsed(reopened, await read())).toBe(1203);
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

test('the first keystroke of a note is stored at once, and Finish takes the later ones along', async () => {
  const { store, moves, read } = await openTimer();
  const { sessionId } = await moves.start();
  const writes = [];
  const type = (notes) =>
    typeOnTimer(store, { sessionId, notes, placeName: '' }, (write) => writes.push(write));
  ['T', 'Th', 'The quay'].forEach(type);
  await writes[0];
  expect((await read()).notes).toBe('T');
  expect(await moves.finish()).toMatchObject([{ notes: 'The quay' }]);
  expect(writes).toHaveLength(2);

  type('Late');
  expect((await moves.start()).notes).toBe('');
});

describe('overnight', () => {
  const EVENING = Date.parse('2027-01-06T22:00Z');
  const HERE = { latitude: 51.5, longitude: -0.1 };
  async function startInTheEvening(...opening) {
    setTimeZone('UTC');
    const timer = await openTimer(...opening);
    timer.clock.now = EVENING;
    return { ...timer, sessionId: (await timer.moves.start()).sessionId };
  }

  test('Resume in the morning begins a new part, on the same task and with no place yet', async () => {
    const task = aTask(novel);
    const { store, clock, run, moves, read, sessionId } = await startInTheEvening();
    await writeRecord(store, 'tasks', task);
    await chooseSubject(store, { taskId: task.id });
    await attachFix(store, sessionId, HERE);
    await run(20, 'pause', 580, 'resume');
    expect(wantsFix(await read(), clock.now)).toBe(true);
    await run(60);
    expect(await moves.finish()).toMatchObject([
      { startAt: EVENING, endAt: EVENING + 20 * MINUTE, endedBy: 'pause', taskId: task.id, ...HERE },
      { startAt: EVENING + 10 * HOUR, endAt: EVENING + 11 * HOUR, taskId: task.id, latitude: null },
    ]);
  });

  test.each([[['switch', 580, 'resume']], [[580, 'switch', 'resume']]])(
    'after a pause and %j, the morning does not take last night’s place',
    async (steps) => {
      const { store, run, moves, sessionId } = await startInTheEvening();
      await attachFix(store, sessionId, HERE);
      await run(20, 'pause', ...steps, 30);
      expect(await moves.finish()).toMatchObject([HERE, { startAt: EVENING + 10 * HOUR, latitude: null }]);
    },
  );

  test('a break across midnight, or before the writer’s day ends, is only a pause', async () => {
    const { store, run, minutes } = await startInTheEvening();
    await run(115, 'pause', 10, 'resume', 5, 'pause');
    await setPreference(store, 'dayEndHour', 4);
    await run(120, 'resume', 10, 'finish');
    expect(await minutes()).toEqual([130]);
  });

  test.each([
    [[20], true],
    [[20, 'pause', 5], true],
    [[20, 'pause', 580], false],
    [[600], false],
  ])('after %j, Finish takes a fix: %p', async (steps, wanted) => {
    const { store, clock, run } = await startInTheEvening();
    await run(...steps);
    expect(wantsFix((await finishTimer(store)).run, clock.now)).toBe(wanted);
  });

  test('a pause in the morning is not taken off an end corrected to last night', async () => {
    const { store, run, sessionId } = await startInTheEvening();
    await run(10, 'pause', 5, 'resume', 585, 'pause', 10, 'resume', 5, 'finish');
    const form = await openSessionForm(store, { unsaved: sessionId });
    expect(form.read().times.pausedSeconds).toBe(900);
    await form.type({ end: '23:00', wordsEnd: '1,500' }).save();
    const saved = await readLiveRecord(store, 'sessions', sessionId);
    expect(saved).toMatchObject({ endAt: EVENING + HOUR, pausedSeconds: 300 });
  });

  test('it asks after three hours of counting or a night’s pause, and not at midnight', async () => {
    const { clock, run, read } = await startInTheEvening();
    const asks = async () => mayBeForgotten(await read(), clock.now, 0);
    await run(110, 'finish', 'start', 12);
    expect(await asks()).toBe(false);
    await run('pause', 59);
    expect(await asks()).toBe(false);
    await run(1);
    expect(await asks()).toBe(true);

    await run('finish', 'start', 60, 'pause', 240, 'resume', 119);
    expect(await asks()).toBe(false);
    await run(1, 'pause');
    expect(await asks()).toBe(true);
  });
});

test('the timer starts on the phase last worked in its project, unless another is chosen', async () => {
  const lastPhases = { [novel.id]: 'editing', [essay.id]: 'research' };
  const { store, moves } = await openTimer({ projectId: novel.id }, (id) => lastPhases[id]);
  const startAfter = async (...choices) => {
    await moves.finish();
    for (const choice of choices) await chooseSubject(store, choice, { afresh: 'projectId' in choice });
    return (await moves.start()).phase;
  };
  expect(await startAfter()).toBe('editing');
  expect(await startAfter({ projectId: essay.id })).toBe('research');
  expect(await startAfter({ projectId: novel.id }, { phase: 'outlining' })).toBe('outlining');
  expect(await startAfter({ projectId: essay.id, phase: 'writing' })).toBe('writing');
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
    const { store, run, moves } = await openTimer();
    await run('start', 10, 'pause', 5, 'resume', 600, 'pause', 5, 'resume', 1);
    await expect(finishTimer(store, NOON)).rejects.toThrow('not after the start');
    await expect(finishTimer(store, NOON + 11 * HOUR)).rejects.toThrow('future');
    expect(await moves.finish(NOON + stop * MINUTE)).toMatchObject([
      { endAt: NOON + end * MINUTE, pausedSeconds: paused },
    ]);
  });

  test.each([
    [{ start: '11:45' }, NOON - 15 * MINUTE, 40],
    [{ end: '12:20' }, NOON, 15],
    [{ end: '12:12' }, NOON, 10],
    [{ pausedMinutes: '12' }, NOON, 18],
    [{ timeBy: 'minutes', minutes: '20' }, NOON + 10 * MINUTE, 20],
  ])('Continue keeps the times as corrected by %j', async (typed, startAt, worked) => {
    setTimeZone('UTC');
    const { store, run, moves, shown } = await openTimer();
    await run('start', 10, 'pause', 5, 'resume', 15);
    const [{ id }] = await moves.finish();
    await run(2);
    await continueTiming(store, id, typed);
    expect(await shown()).toBe(worked * 60);
    await run(5);
    const [part] = await moves.finish();
    expect([part.startAt, durationSeconds(part) / 60]).toEqual([startAt, worked + 5]);
  });

  test('a location turned off before Continue stays off, in later parts too', async () => {
    const { store, clock, run, moves, unsavedParts } = await openTimer();
    const { sessionId } = await moves.start();
    await attachFix(store, sessionId, { latitude: 1, longitude: 2 });
    await run(10, 'finish');
    await continueTiming(store, sessionId, { fix: null });
    await attachFix(store, sessionId, { latitude: 1, longitude: 2 });
    await run(5, 'finish');
    await continueTiming(store, sessionId);
    await run(5, 'switch', 5);
    expect(wantsFix((await finishTimer(store)).run, clock.now)).toBe(false);
    expect(await unsavedParts()).toMatchObject([{ latitude: null }, { latitude: null }]);
  });

  test('Continue does not bring back a part that was discarded', async () => {
    const { store, run, moves, minutes } = await openTimer();
    await run('start', 30, 'switch', 10);
    const [first, last] = await moves.finish();
    await discardUnsaved(store, { form: 'sessions', id: last.id });
    await continueTiming(store, first.id);
    await run(5, 'finish');
    expect(await minutes()).toEqual([30, 5]);
  });

  test('Continue from the first part’s form resumes the last part, with what was typed on it', async () => {
    const { store, run, moves, read, shown, minutes } = await openTimer();
    await run('start', 30, 'switch', 10);
    const [first, last] = await moves.finish();
    await writeTyping(store, { form: 'sessions', id: last.id }, { notes: 'Typed' });
    await run(2);
    await Promise.all([continueTiming(store, first.id), continueTiming(store, first.id)]);
    expect(await read()).toMatchObject({ status: 'running', sessionId: last.id, notes: 'Typed' });
    expect([await shown(), await minutes()]).toEqual([600, [30]]);
    await run(5, 'finish');
    expect(await minutes()).toEqual([30, 15]);
  });

  test('a run cannot be continued once it is saved, or an hour on', async () => {
    const { store, run, moves } = await openTimer();
    await run('start', 30);
    const [saved] = await moves.finish();
    await (await openSessionForm(store, { unsaved: saved.id })).type({ wordsEnd: '1,200' }).save();
    expect((await continueTiming(store, saved.id)).status).toBe('idle');
    await run('start', 30);
    const [old] = await moves.finish();
    await run(61);
    expect((await continueTiming(store, old.id)).status).toBe('idle');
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
