import { logged } from '@/testing/calendar';
import { aProject, aSession } from '@/testing/records';

import { sessionWording } from './list-wording';

test.each([
  [{}, { timeOfDay: expect.stringMatching(/^9:00/), duration: '30m', speed: '1,200 words/h' }],
  [{ timing: 'length' }, { timeOfDay: null, duration: '30m', speed: '1,200 words/h' }],
  [{ timing: 'none' }, { timeOfDay: null, duration: null, speed: null, change: '+600 words' }],
  [{ wordsAdded: -200 }, { change: '−200 words', speed: '400 cut/h', addedAndCut: null }],
  [
    { wordsAdded: 0, wordsCut: 300 },
    { change: '0 words', addedAndCut: '300 added · 300 cut', speed: null },
  ],
  [
    { wordsAdded: 0, wordsRevised: 3200 },
    { change: null, revised: '3,200 revised' },
  ],
])('a list says of %j only what it has', (fields, expected) => {
  const [session] = logged([aSession(aProject(), fields)], 'UTC');
  expect(sessionWording(session)).toMatchObject(expected);
});
