import './checkout-data';

import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start';

import { finishWith, startExpo } from './expo';

async function start(): Promise<number> {
  // On every interface, so that a phone on the same network reaches it.
  const server = await startServer(readSettings({ ...process.env, HOST: process.env.HOST || '0.0.0.0' }));
  console.log(`${server.summary}\n`);
  const environment = { EXPO_PUBLIC_BACKEND_PORT: String(server.port) };
  return startExpo(environment).finally(server.close);
}

finishWith(start());
