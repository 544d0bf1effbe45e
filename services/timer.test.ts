import fc from 'fast-check';

import { durationSeconds } from '@/domain/sessions/measures';
import { elapsedSeconds, pause, resume, start } from '@/domain/timer';
import { NOON, openTestStore } from '@/testing/device';
import { aProject } from '@/testing/records';

import { PROFILE } from './account/profile';
import { readSessionLog } from './database/session-log';
import { readSetting, writeSetting } from './database/settings';
import { writeRecord } from './database/write';
import { DRAFTS, keepTyping } from './drafts';
import { saveNewSession } from './sessions';
import { attachFix, changeTimer, finishTimer, presetTimer, TIMER } from './timer';

const project = aProject();

async function openDesk() {
  const clock = { now: NOON };
  const store = await openTestStore({ now: () => clock.now });
  await writeRecord(store, 'projects', project);
  const moves = {
    start: () => changeTimer(store, (timer, now) => start(timer, project.id, store.newId(), now)),
    pause: () => changeTimer(store, pause),
    resume: () => changeTimer(store, resume),
    finish: () => finishTimer(store),
  };
  const timeMinutes = async (minutes) => {
    await moves.start();
    clock.now += minutes * 60_000;
    return moves.finish();
  };
  const sessions = async () => (await readSessionLog(store)).byProject.get(project.id) ?? [];
  return { store, clock, moves, timeMinutes, sessions };
}

// Nothing is kept in memory between steps: each reads the timer from SQLite, as a restart would.
const steps = (jump) =>
  fc.array(fc.tuple(jump, fc.constantFrom('start', 'pause', 'resume', 'finish')), {
    maxLength: 25,
    size: 'max',
  });

test('with a steady clock, the drafts add up to exactly the time spent running', async () => {
  await fc.assert(
    fc.asyncProperty(steps(fc.nat(4000)), async (script) => {
      const { store, clock, moves } = await openDesk();
      let worked = 0;
      for (const [seconds, move] of [...script, [1, 'finish']]) {
        if ((await readSetting(store, TIMER)).status === 'running') worked += seconds;
        clock.now += seconds * 1000;
        await moves[move]();
      }
      const drafts = await readSetting(store, DRAFTS);
      expect(drafts.reduce((sum, { session }) => sum + durationSeconds(session), 0)).toBe(worked);
    }),
    { numRuns: 50 },
  );
});

test('however the clock jumps, elapsed time is never negative and finished time is never lost', async () => {
  await fc.assert(
    fc.asyncProperty(steps(fc.integer({ min: -100_000_000, max: 100_000_000 })), async (script) => {
      const { store, clock, moves } = await openDesk();
      const finished = [];
      let counted = 0;
      for (const [jump, move] of script) {
        clock.now += jump;
        const before = await readSetting(store, TIMER);
        const shown = before.status === 'idle' ? 0 : elapsedSeconds(before, clock.now);
        expect(shown).toBeGreaterThanOrEqual(counted);
        await moves[move]();
        const after = await readSetting(store, TIMER);
        if (move === 'finish' && before.status !== 'idle') finished.push(shown);
        if (after.status !== before.status) counted = after.status === 'idle' ? 0 : shown;
        expect((await readSetting(store, DRAFTS)).map(({ session }) => durationSeconds(session))).toEqual(
          finished,
        );
      }
    }),
    { numRuns: 50 },
  );
});

test('starting or presetting while a timer runs changes nothing', async () => {
  const { store, clock, moves } = await openDesk();
  const running = await moves.start();
  clock.now += 5000;
  await moves.start();
  await presetTimer(store, { phase: 'editing' });
  expect(await readSetting(store, TIMER)).toEqual(running);
});

test('saving twice makes one session, and late typing does not bring the draft back', async () => {
  const { store, timeMinutes, sessions } = await openDesk();
  const session = await timeMinutes(30);
  await Promise.all([saveNewSession(store, session), saveNewSession(store, session)]);
  await keepTyping(store, session.id, { notes: 'late' });
  expect(await sessions()).toHaveLength(1);
  expect(await readSetting(store, DRAFTS)).toEqual([]);
});

test('after a lapse a timer can be finished, and its draft outlives the refused save', async () => {
  const { store, clock, moves, sessions } = await openDesk();
  await moves.start();
  await writeSetting(store, PROFILE, PROFILE.initial);
  clock.now += 60_000;
  const session = await moves.finish();
  await keepTyping(store, session.id, { wordsEnd: '1600' });
  await expect(saveNewSession(store, session)).rejects.toThrow('subscription');
  expect(await sessions()).toEqual([]);
  expect(await readSetting(store, DRAFTS)).toEqual([{ session, typed: { wordsEnd: '1600' } }]);
});

test('a late fix goes to its own session, and only the first counts', async () => {
  const { store, moves, timeMinutes } = await openDesk();
  const { id } = await timeMinutes(1);
  await moves.start();
  await attachFix(store, id, { latitude: 1, longitude: 2 });
  await attachFix(store, id, { latitude: 3, longitude: 4 });
  expect(await readSetting(store, DRAFTS)).toMatchObject([{ session: { latitude: 1, longitude: 2 } }]);
  expect((await readSetting(store, TIMER)).fix).toBeNull();
});
