import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CASES_FOLDER, CASE_FILES, nearly, readCase, withoutFindings } from '@/testing/statistics/cases';

const run = (...files) => spawnSync('npm', ['run', '-s', 'statistics', '--', ...files], { encoding: 'utf8' });

const folder = mkdtempSync(join(tmpdir(), 'statistics-'));
afterAll(() => rmSync(folder, { recursive: true }));

function save(name, content) {
  writeFileSync(join(folder, name), typeof content === 'string' ? content : JSON.stringify(content));
  return join(folder, name);
}

test('one call answers each file in its own time zone', () => {
  const { status, stdout } = run(...CASE_FILES.map((file) => join(CASES_FOLDER, file)));
  expect(status).toBe(0);
  const answers = stdout
    .trimEnd()
    .split('\n')
    .map((line) => withoutFindings(JSON.parse(line)));
  expect(answers).toEqual(CASE_FILES.map((file) => nearly(readCase(file).expected)));
});

test('a bad file is named with its fault, and the good ones are still answered', () => {
  const good = readCase('evening-west-of-utc.json');
  const withSession = (change) => ({ ...good, sessions: [{ ...good.sessions[0], ...change }] });
  const { status, stdout, stderr } = run(
    join(folder, 'absent.json'),
    save('cut-short.json', '{"timeZone":'),
    save('zone.json', { ...good, timeZone: 'Mars/Olympus' }),
    save('no-offset.json', withSession({ startAt: '2027-01-06T09:00:00' })),
    save('backwards.json', withSession({ endAt: '2020-01-01T00:00Z' })),
    save('own-zone.json', withSession({ timeZone: 'Moon/Tycho' })),
    save('half-a-place.json', withSession({ latitude: 51.5 })),
    save('day-end.json', { ...good, dayEndHour: 7 }),
    save('windows.json', `\ufeff${JSON.stringify({ ...good, timeZone: good.timeZone.toLowerCase() })}\r\n`),
  );
  expect(status).toBe(1);
  expect(withoutFindings(JSON.parse(stdout))).toEqual(nearly(good.expected));
  expect(stderr).toMatch(/absent\.json: .*no such file/);
  expect(stderr).toMatch(/cut-short\.json: not valid JSON/);
  expect(stderr).toMatch(/"Mars\/Olympus" is not a time zone/);
  expect(stderr).toMatch(/"Moon\/Tycho" is not a time zone.*\n.*sessions\[0\]\.timeZone/);
  expect(stderr).toMatch(/day-end\.json: .*\n.*\n.*dayEndHour/);
  expect(stderr).toMatch(/both a latitude and a longitude.*\n.*sessions\[0\]\.latitude/);
  expect(stderr).toMatch(/with its offset.*\n.*sessions\[0\]\.startAt/);
  expect(stderr).toMatch(/End must be after the start.*\n.*sessions\[0\]\.endAt/);
});
