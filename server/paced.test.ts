import { paced } from './paced';

test('callers share one run, and nobody is answered by a run that began before their call', async () => {
  let runs = 0;
  let later;
  const run = paced(async () => {
    if (++runs === 1) later = Promise.resolve().then(() => Promise.all([run(), run()]));
  });
  await Promise.all([run(), run(), run()]);
  expect(runs).toBe(1);
  await later;
  expect(runs).toBe(2);
});

test('a failure reaches its callers and does not stop the next run', async () => {
  const run = paced(jest.fn().mockRejectedValueOnce(new Error('Full')).mockResolvedValue(undefined));
  await expect(run()).rejects.toThrow('Full');
  await expect(run()).resolves.toBeUndefined();
});
