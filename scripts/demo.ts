import { DAY_MS } from '@/domain/time-units';
import { startStandIn } from '@/server/stand-in';

import { finishWith, startExpo } from './expo';
import { sampleNovel } from './sample-data';
import { seedAccount } from './seed-account';

const SIGN_IN = { email: 'demo@example.com', password: 'demo1234' };

async function demo(): Promise<number> {
  const standIn = await startStandIn({
    host: process.env.HOST || '0.0.0.0',
    onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
  });
  const now = Date.now();
  const entitlement = { expiresAt: now + 365 * DAY_MS };
  await seedAccount(standIn.url, { ...SIGN_IN, records: sampleNovel(now), entitlement });
  console.log(`Sign in as ${SIGN_IN.email} with the password ${SIGN_IN.password}`);
  console.log('The demo keeps its data apart from your own, and starts afresh each time.\n');

  const environment = { EXPO_PUBLIC_DEMO_PORT: new URL(standIn.url).port };
  return startExpo(environment).finally(standIn.close);
}

finishWith(demo());
