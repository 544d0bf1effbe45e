import fc from 'fast-check';

import { isoOfDay } from '@/domain/calendar';
import { DAY_MS } from '@/domain/time-units';
import { aProject } from '@/testing/records';
import { startTestServer } from '@/testing/server/test-server';
import { openSessionForm, readProject } from '@/testing/forms/session-form';
import { openDevices } from '@/testing/device/synced-device';

const START_COUNT = 20_000;
const RUNS = 20;
let server;
let devices;

beforeAll(async () => {
  server = await startTestServer('SQLite');
  devices = await openDevices(server, 3);
});
afterAll(() => server.close());

const yesterday = () => Math.floor(server.clock.now / DAY_MS) - 1;

async function syncAll() {
  for (const device of [...devices, ...devices]) await device.sync();
}

async function newProject(startCount = START_COUNT) {
  const project = aProject({ startCount, createdAt: 0, updatedAt: server.clock.now });
  await devices[0].save('projects', project);
  await syncAll();
  return project.id;
}

const sitting = fc.record({
  daysAgo: fc.integer({ min: 0, max: 3 }),
  change: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: -900, max: 1500 }) },
    { weight: 1, arbitrary: fc.constant(0) },
  ),
  closes: fc.boolean(),
  timing: fc.constantFrom('clock', 'length', 'none'),
  turn: fc.nat(),
  device: fc.nat(),
  syncsFirst: fc.boolean(),
  mistake: fc.constantFrom(null, null, null, 'count', 'day', 'twice'),
});

/** In the order in which they truly happened, an hour apart, with the manuscript's count after each. */
function historyOf(sittings) {
  let count = START_COUNT;
  return [...sittings]
    .sort((a, b) => b.daysAgo - a.daysAgo)
    .map((each, place) => ({
      ...each,
      place,
      count: (count += each.change),
      day: yesterday() - each.daysAgo,
    }));
}

function fieldsOf({ day, place, timing, closes, count, change }) {
  const hour = String(8 + place).padStart(2, '0');
  return {
    ...(timing === 'clock'
      ? { timeBy: 'clock', day: isoOfDay(day), start: `${hour}:00`, end: `${hour}:40` }
      : { timeBy: 'minutes', day: isoOfDay(day), minutes: timing === 'length' ? '40' : '' }),
    ...(closes
      ? { countBy: 'totals', wordsEnd: String(count) }
      : { countBy: 'change', added: String(Math.max(change, 0)), cut: String(Math.max(-change, 0)) }),
    notes: String(place),
  };
}

/** Goes down the questions as the form reveals them, until it reaches a session that truly came first. */
function answerTruly(form, cameFirst) {
  for (let row = 0; row < form.read().questions.length; row++) {
    const { other } = form.read().questions[row];
    form.type({ order: { id: other.id, after: cameFirst(other) } });
    if (cameFirst(other)) return;
  }
}

async function save(device, which, entry, cameFirst = (other) => Number(other.noteStart) < entry.place) {
  server.clock.now += 1000;
  const form = (await openSessionForm(device.store, which)).type(fieldsOf(entry));
  answerTruly(form, cameFirst);
  const { outcome } = form.read();
  const session = await form.save();
  // The foot of the form told the truth.
  const shown = await readProject(device.store, session.projectId);
  expect(shown.total).toBe(outcome.total);
  for (const { session: moved, wordsAdded } of outcome.knockOns) {
    expect(shown.sessions.find(({ id }) => id === moved.id).wordsAdded).toBe(wordsAdded);
  }
  return session;
}

async function expectTheTruth(projectId, history) {
  await syncAll();
  for (const { store } of devices) {
    const { total, sessions } = await readProject(store, projectId);
    const changes = [...sessions]
      .sort((a, b) => a.noteStart - b.noteStart)
      .map(({ wordsAdded }) => wordsAdded);
    expect({ total, changes }).toEqual({
      total: history.at(-1).count,
      changes: history.map(({ change }) => change),
    });
  }
}

const inTurn = (history) => [...history].sort((a, b) => a.turn - b.turn);
const sittings = fc.array(sitting, { minLength: 1, maxLength: 9, size: 'max' });

test('entered in order, a history needs no correction', async () => {
  const property = fc.asyncProperty(sittings, async (some) => {
    const [history, projectId] = [historyOf(some), await newProject()];
    for (const entry of history) await save(devices[0], { projectId }, entry);
    await expectTheTruth(projectId, history);
  });
  await fc.assert(property, { numRuns: RUNS });
}, 120_000);

test('closing counts entered in any order on one device need no correction', async () => {
  const property = fc.asyncProperty(sittings, async (some) => {
    const [history, projectId] = [
      historyOf(some.map((each) => ({ ...each, closes: true }))),
      await newProject(),
    ];
    for (const entry of inTurn(history)) await save(devices[0], { projectId }, entry);
    await expectTheTruth(projectId, history);
  });
  await fc.assert(property, { numRuns: RUNS });
}, 120_000);

test('any history, in any order on one to three devices, ends right once its mistakes are corrected', async () => {
  const property = fc.asyncProperty(sittings, fc.integer({ min: 1, max: 3 }), async (some, deviceCount) => {
    const [history, projectId] = [historyOf(some), await newProject()];
    const deviceOf = (entry) => devices[entry.device % deviceCount];
    for (const entry of inTurn(history)) {
      const device = deviceOf(entry);
      if (entry.syncsFirst) await device.sync();
      const wrong = {
        count: { count: entry.count + 810, change: entry.change + 810 },
        day: { day: entry.day - 1 },
      };
      entry.saved = await save(device, { projectId }, { ...entry, ...wrong[entry.mistake] });
      if (entry.mistake === 'twice') entry.copy = await save(device, { projectId }, entry);
    }
    for (const entry of inTurn(history).filter(({ mistake }) => mistake)) {
      if (entry.copy) await deviceOf(entry).remove('sessions', entry.copy);
      else await save(deviceOf(entry), { id: entry.saved.id }, entry);
    }
    await syncAll();

    // Devices that were apart could not ask about each other's sessions. So the writer goes over each day that
    // has an entry with no clock: first the sessions with one, then the closing counts, then the changes.
    const unsure = history.filter(({ day }) =>
      history.some((other) => other.day === day && other.timing !== 'clock'),
    );
    const rank = ({ timing, closes }) => (timing === 'clock' ? 0 : closes ? 1 : 2);
    const checked = new Set();
    for (const entry of [...unsure].sort((a, b) => rank(a) - rank(b))) {
      const cameFirst = (other) => checked.has(other.id) && Number(other.noteStart) < entry.place;
      await save(devices[deviceCount - 1], { id: entry.saved.id }, entry, cameFirst);
      checked.add(entry.saved.id);
    }
    await expectTheTruth(projectId, history);
  });
  await fc.assert(property, { numRuns: RUNS });
}, 120_000);

test.each([
  ['today', 1],
  ['yesterday', 0],
])('two offline devices that end %s on 1,600 and then on 2,000 agree on 2,000', async (_, days) => {
  const projectId = await newProject(1000);
  for (const [index, wordsEnd] of ['1,600', '2,000'].entries()) {
    server.clock.now += 5000;
    const form = await openSessionForm(devices[index].store, { projectId });
    await form.type({ timeBy: 'minutes', day: isoOfDay(yesterday() + days), wordsEnd }).save();
  }
  await syncAll();
  for (const { store } of devices) {
    expect(await readProject(store, projectId)).toMatchObject({ total: 2000, changes: [600, 400] });
  }
});
