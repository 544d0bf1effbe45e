import { amendSetting, defineSetting, deviceScope } from '../database/settings';
import { inTransaction } from '../database/store';
import type { Database } from '../database/tables';

/** What accounts need of the phone or the browser. */
export interface Device {
  newId(): string;
  /** Removes the copies that exports and imports leave outside the database. */
  removeSharedFiles(): Promise<void>;
}

const DEVICE_KEY = defineSetting('deviceKey', '');

/** Adds the secret by which the server knows this device, and spares it the limits that strangers meet. */
export async function withDeviceKey<Body extends object>(db: Database, device: Device, body: Body) {
  const deviceKey = await inTransaction(deviceScope(db), (transaction) =>
    amendSetting(transaction, DEVICE_KEY, (key) => key || device.newId()),
  );
  return { ...body, deviceKey };
}
