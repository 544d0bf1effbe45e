import { newDraft } from '@/domain/drafts/new-draft';
import { DAY_MS } from '@/domain/time-units';
import { NOON, updateRecord } from '@/testing/device/store';
import { expectAllToHold, inTurn, openDevices, saveSessions } from '@/testing/device/synced-device';
import { aDraft, aProject, aSession, aTask } from '@/testing/records';
import { backUp } from '@/testing/server/backups';
import { ENGINES, serverForSuite } from '@/testing/server/test-server';

import { inTransaction } from '../database/store';
import { adoptRecords } from './adopt';
import { discardFailedChange, readFailedChanges } from './failed-changes';
import { purgeOldTombstones } from './purge';

describe.each(ENGINES)('on %s', (engine) => {
  const server = serverForSuite(engine);
  let devices, phone, tablet, records;
  const later = (ms = 1000) => (server.clock.now += ms);
  const edit = (device, kind, changes) =>
    later() && updateRecord(device.store, kind, records[kind].id, changes);

  async function expectOnBoth(kind, fields, record = records[kind]) {
    for (const device of devices) {
      expect(await device.find(kind, record)).toMatchObject({ deletedAt: null, ...fields });
      expect(await device.queue()).toEqual({ waiting: 0, failed: 0 });
    }
  }

  async function passMonth() {
    later(31 * DAY_MS);
    await server.runMaintenance();
    await purgeOldTombstones(phone.store);
  }

  beforeEach(async () => {
    [phone, tablet] = devices = await openDevices(server, 2);
    const project = aProject();
    const session = aSession(project, { wordsEnd: 1600, notes: 'old' });
    records = { projects: project, drafts: aDraft(project), tasks: aTask(project), sessions: session };
    for (const [kind, record] of Object.entries(records)) await phone.save(kind, record);
    await inTurn(phone, tablet);
  });

  describe('rule 2: edits merge by fact', () => {
    describe.each(['earlier', 'later'])('with the %s edit synced first', (first) => {
      const syncBoth = () =>
        first === 'earlier' ? inTurn(phone, tablet, phone) : inTurn(tablet, phone, tablet);

      test.each([
        ['projects', { targetWords: 90_000 }, { dailyGoalWords: 500 }],
        ['sessions', { notes: 'Rain' }, { wordsEnd: 1700 }],
        ['tasks', { done: true, doneAt: NOON }, { title: 'Renamed' }],
        ['drafts', { deadline: '2027-06-01' }, { targetWords: 70_000 }],
      ])('two facts of %s both stand', async (kind, earlier, latest) => {
        await edit(phone, kind, earlier);
        await edit(tablet, kind, latest);
        await syncBoth();
        await expectOnBoth(kind, { ...earlier, ...latest });
      });

      test.each([
        ['sessions', { countJumped: true }, { wordsEnd: null }, { countJumped: false }],
        ['projects', { startCountAt: NOON }, { startCount: 5 }, { startCountAt: null }],
        ['drafts', { goal: 'cut' }, { targetWords: null }, { goal: 'write' }],
      ])('one fact of %s goes whole to the later', async (kind, earlier, latest, rest) => {
        await edit(phone, kind, earlier);
        await edit(tablet, kind, latest);
        await syncBoth();
        await expectOnBoth(kind, { ...latest, ...rest });
      });

      test('a change that was only worked out afresh outranks no count', async () => {
        await edit(phone, 'sessions', { wordsEnd: 1700 });
        await edit(tablet, 'sessions', { notes: 'Rain', wordsAdded: 250 });
        await syncBoth();
        await expectOnBoth('sessions', { notes: 'Rain', wordsEnd: 1700 });
      });

      test('two devices that start the next draft make one', async () => {
        const project = { ...records.projects, drafts: [records.drafts] };
        const drafts = [1, 2].map((targetWords) =>
          newDraft(project, { ...records.drafts, startedAt: later(), targetWords }),
        );
        for (const [place, device] of devices.entries())
          await (later() && device.save('drafts', drafts[place]));
        await syncBoth();
        await expectOnBoth('drafts', { targetWords: 2 }, drafts[0]);
        expect((await phone.records()).drafts).toHaveLength(2);
      });
    });

    test('a change that is taken back after its answer was lost stays taken back', async () => {
      await edit(phone, 'sessions', { notes: 'mistake' });
      server.setFault({ loseAnswer: true });
      await expect(phone.sync()).rejects.toThrow('cannot be reached');
      server.setFault();
      await edit(phone, 'sessions', { notes: 'old' });
      await edit(tablet, 'sessions', { wordsEnd: 1700 });
      await inTurn(tablet, phone, tablet);
      await expectOnBoth('sessions', { notes: 'old', wordsEnd: 1700 });
    });

    test('so do edits from before and after a restore', async () => {
      const restore = await backUp(server, phone.store.userId);
      await edit(phone, 'sessions', { notes: 'Rain' });
      await phone.sync();
      await restore();
      await edit(tablet, 'sessions', { wordsEnd: 1700 });
      await inTurn(tablet, phone, tablet);
      await expectOnBoth('sessions', { notes: 'Rain', wordsEnd: 1700 });
    });

    test('so do two histories of an account that the server lost', async () => {
      const formerId = phone.store.userId;
      await edit(phone, 'sessions', { notes: 'Rain' });
      await edit(tablet, 'sessions', { wordsEnd: 1700 });
      await server.db.deleteFrom('users').where('id', '=', formerId).execute();
      for (const device of [await phone.signUp(phone.email), await tablet.signIn(phone.email)]) {
        await device.sync();
        await inTransaction(device.store, (transaction) => adoptRecords(transaction, formerId));
        await device.sync();
      }
      await phone.sync();
      await expectOnBoth('sessions', { notes: 'Rain', wordsEnd: 1700 });
    });

    test('a deletion that loses to unseen work keeps the edits made before it', async () => {
      await edit(phone, 'projects', { title: 'Renamed' });
      await phone.remove('projects', records.projects);
      await edit(tablet, 'drafts', { targetWords: 5 });
      await inTurn(tablet, phone, tablet);
      await expectOnBoth('projects', { title: 'Renamed' });
      await expectOnBoth('drafts', { targetWords: 5 });
    });
  });

  describe('rule 7: after the purge', () => {
    test('a removed draft’s id can be used again', async () => {
      await phone.remove('drafts', records.drafts);
      await phone.sync();
      await passMonth();
      await phone.save('drafts', { ...records.drafts, goal: 'cut' });
      await inTurn(phone, tablet);
      await expectOnBoth('drafts', { goal: 'cut' });
    });

    describe('of a project that another device goes on working in', () => {
      const ALL = ['new', 'new', 'new', 'new', 'old'];
      async function deleteAndWork(earlierEdit = {}) {
        const mistake = aSession(records.projects, { notes: 'deleted by itself' });
        await phone.save('sessions', mistake);
        await inTurn(phone, tablet);
        await edit(tablet, 'projects', earlierEdit);
        await phone.remove('sessions', mistake);
        await (later() && phone.remove('projects', records.projects));
        await phone.sync();
        await passMonth();
        await saveSessions(tablet, records.projects, 4, { notes: 'new' });
      }

      async function expectItWhole() {
        await inTurn(tablet, phone);
        await expectAllToHold(server, devices, ALL);
        for (const kind of ['drafts', 'tasks']) await expectOnBoth(kind, {});
      }

      test('an edit of the project brings it back whole', async () => {
        await deleteAndWork();
        await edit(tablet, 'projects', { title: 'Renamed' });
        await expectItWhole();
      });

      test.each([
        ['without one', {}],
        ['with one from before the deletion', { title: 'Renamed' }],
      ])('%s, it stays whole on that device until it is brought back', async (_, changes) => {
        await deleteAndWork(changes);
        await tablet.sync();
        const [first] = await readFailedChanges(tablet.store);
        expect(first).toMatchObject({ kind: 'projects', reason: expect.stringContaining('30 days') });
        await tablet.save('projects', first.record);
        await expectItWhole();
      });

      test('deleting it there too takes its earlier edit, but not the sessions, if it is ever brought back', async () => {
        await deleteAndWork({ title: 'Renamed' });
        tablet.skew = -40 * DAY_MS;
        await tablet.remove('projects', records.projects);
        await tablet.sync();
        await phone.save('projects', records.projects);
        await inTurn(phone, tablet);
        await expectOnBoth('projects', { title: 'Novel' });
        const sessions = (await phone.records()).sessions.filter(({ notes }) => notes === 'new');
        expect(sessions).toMatchObject(Array(4).fill({ deletedAt: null }));
      });

      test('discarding it leaves only the new work to decide on', async () => {
        await deleteAndWork();
        await tablet.sync();
        await discardFailedChange(tablet.store, 'projects', records.projects.id);
        await tablet.sync();
        expect((await readFailedChanges(tablet.store)).map(({ record }) => record.notes)).toEqual(
          ALL.slice(0, 4),
        );
      });
    });
  });
});
