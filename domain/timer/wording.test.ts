import { describeSwitch } from './wording';

const current = { projectId: 'Novel', phase: 'writing', taskId: null };
const titles = { project: (id) => id, task: (id) => id ?? undefined };

test.each([
  [{ phase: 'editing' }, 'Switch to Editing?', 'as Writing', 'It was all Editing'],
  [{ projectId: 'Essay' }, 'Switch to Essay?', 'as Novel', 'It was all Essay'],
  [{ taskId: 'Chapter 2' }, 'Switch to “Chapter 2”?', 'as Writing', 'It was all this task'],
])('the question about %j names what differs', (change, title, kept, relabel) => {
  expect(describeSwitch(current, { ...current, ...change }, 18 * 60 + 40, titles)).toEqual({
    title,
    message: `The 18 minutes so far stay ${kept}, for you to save.`,
    relabel,
  });
});
