import { randomUUID } from 'node:crypto';

import { KINDS } from '@/domain/records';
import { accountActions } from '@/services/account/account';
import { connectBackend, type Backend } from '@/services/backend/backend';
import { sandboxBilling } from '@/services/billing/sandbox';
import { findRecord, recordOfRow } from '@/services/database/rows';
import type { Store } from '@/services/database/store';
import type { Database } from '@/services/database/tables';
import { changeRecords, deleteRecord, writeRecord } from '@/services/database/write';
import { countQueue } from '@/services/sync/queue';
import { syncRound } from '@/services/sync/round';

import { openTestDatabase } from './store';
import { aSession } from '../records';
import { newEmail, PASSWORD } from '../server/test-server';

const byId = (rows) => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));

/** The app without its screens: the real services over a real SQLite, calling `server` over HTTP. */
export async function openDevice(
  server,
  { db, backend: real = connectBackend(server.url) }: { db?: Database; backend?: Backend } = {},
) {
  db ??= await openTestDatabase();
  const backend: Backend = {
    ...real,
    sync: (token, request) => device.aroundSync(() => real.sync(token, request), request),
  };
  const account = accountActions(db, backend, { newId: randomUUID, removeSharedFiles: async () => {} });

  function adopt({ userId }, email) {
    const now = () => server.clock.now + device.skew;
    device.store = {
      db,
      userId,
      now,
      newId: randomUUID,
      invalidate: async (...topics) => void device.invalidated.push(...topics),
    };
    device.billing = sandboxBilling(device.store, backend, async () => true);
    device.email = email;
    return device;
  }

  const device = {
    db,
    backend,
    account,
    adopt,
    store: undefined as Store,
    billing: undefined,
    email: '',
    skew: 0,
    invalidated: [],
    /** Replace it to watch, delay or break this device's calls to /sync. */
    aroundSync: (send, _request) => send(),
    /** Runs `work` once, after the server has handled the next sync and before the device hears of it. */
    duringNextSync(work) {
      const before = device.aroundSync;
      device.aroundSync = (send) => {
        device.aroundSync = before;
        return send().finally(work);
      };
    },
    signUp: async (email = newEmail()) => adopt(await account.signUp({ email, password: PASSWORD }), email),
    signIn: async (email) => adopt(await account.signIn({ email, password: PASSWORD }), email),
    /** The trial, then a year. */
    async subscribe() {
      await device.billing.purchase('yearly');
      await device.billing.expireNow();
      await device.billing.purchase('yearly');
      return device;
    },
    sync: () => syncRound(device.store, backend),
    save: (kind, record) => writeRecord(device.store, kind, record),
    remove: (kind, { id }) => deleteRecord(device.store, kind, id),
    find: (kind, { id }) => findRecord(device.store, kind, id),
    queue: () => countQueue(device.store),
    async records() {
      const all = {};
      for (const kind of KINDS) {
        const rows = await db
          .selectFrom(kind)
          .selectAll()
          .where('userId', '=', device.store.userId)
          .execute();
        all[kind] = byId(rows.map(recordOfRow));
      }
      return all;
    },
  };
  return device;
}

/** Devices of one new, subscribed account. */
export async function openDevices(server, count: number) {
  const first = await (await (await openDevice(server)).signUp()).subscribe();
  await first.sync();
  const devices = [first];
  while (devices.length < count) devices.push(await (await openDevice(server)).signIn(first.email));
  return devices;
}

export async function inTurn(...devices) {
  for (const device of devices) await device.sync();
}

export const saveSessions = (device, project, count: number, fields = {}) =>
  changeRecords(device.store, ({ put }) =>
    put(
      'sessions',
      Array.from({ length: count }, () => aSession(project, fields)),
    ),
  );

export function killAfterCalls(device, calls: number) {
  device.aroundSync = (send) => (calls-- === 0 ? Promise.reject(new Error('killed')) : send());
  return expect(device.sync()).rejects.toThrow('killed');
}

/** Each device, and a new one, has the same live records and an empty queue. `notes` are its sessions', sorted. */
export async function expectAllToHold(server, devices, notes: string[]) {
  const newcomer = await (await openDevice(server)).signIn(devices[0].email);
  await newcomer.sync();
  const liveOn = async (device) =>
    Object.values(await device.records())
      .flat()
      .filter(({ deletedAt }) => deletedAt === null);
  const onServer = await liveOn(newcomer);
  expect(onServer.flatMap((record) => record.notes ?? []).sort()).toEqual(notes);
  for (const device of devices) {
    expect([await liveOn(device), await device.queue()]).toEqual([onServer, { waiting: 0, failed: 0 }]);
  }
}
