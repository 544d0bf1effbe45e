import { logged } from '@/testing/calendar';
import { aProject, aSession } from '@/testing/records';

import { sessionWarnings } from './warnings';

const earlier = aSession(aProject());
const lasting = (seconds, startAt = earlier.endAt) => ({
  startAt,
  endAt: startAt + seconds * 1000,
  pausedSeconds: 0,
});

test.each([
  ['four hours', [lasting(4 * 3600), 0], [lasting(4 * 3600 + 1), 0]],
  ['5,000 words an hour', [lasting(3600), 5000], [lasting(3600), 5001]],
  ['overlaps', [lasting(60), 0], [lasting(60, earlier.endAt - 1000), 0]],
])('queries "%s" only past its edge', (warning, inside, outside) => {
  expect(sessionWarnings(...inside, logged([earlier]))).toEqual([]);
  expect(sessionWarnings(...outside, logged([earlier]))).toEqual([expect.stringContaining(warning)]);
});
