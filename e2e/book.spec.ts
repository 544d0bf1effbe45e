import { expect, NOW, test } from './support/fixtures';
import { button, byTestId, choose, field, fill, openProject, openTab, press, text } from './support/steps';

const MINUTE = 60_000;
const TITLE = 'The Salt Road';

test('a book is researched, written, written again, revised and cut, and the total is always the manuscript’s', async ({
  page,
  openApp,
}) => {
  let now = NOW;
  const wait = (minutes: number) => page.clock.setFixedTime((now += minutes * MINUTE));

  /** Noon on that day of January. */
  async function on(date: number) {
    await page.clock.setFixedTime((now = Date.UTC(2027, 0, date, 12)));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await openTab(page, 'Today');
    await expect(text(page, new RegExp(`day ${date} January$`))).toBeVisible();
  }

  async function save(fields = {}, fix?: string) {
    await fill(page, fields);
    if (fix) await press(page, fix);
    await press(page, 'Save session');
    await expect(button(page, 'Save session')).toBeHidden();
  }

  async function time(phase: string, minutes: number) {
    await openTab(page, 'Timer');
    await field(page, 'Phase').selectOption(phase);
    await press(page, 'Start');
    await expect(button(page, 'Pause')).toBeVisible();
    await wait(minutes);
    await press(page, 'Finish');
  }

  async function log(phase: string) {
    await wait(5);
    await openTab(page, 'Today');
    await press(page, 'Log a session');
    await field(page, 'Phase').selectOption(phase);
  }

  /** The project's card in the list, which gives the total on a line of its own where progress is not in words. */
  async function expectBook(draft: string, figure: string, rest: string) {
    await openTab(page, 'Projects');
    await expect(button(page, new RegExp(`^${TITLE}`))).toContainText(`Active${draft}${figure}${rest}`);
  }

  async function expectOverview(total: string, progress: string) {
    await expect(byTestId(page, 'draft-progress')).toHaveText(progress);
    await expect(byTestId(page, 'stat-totalWords')).toContainText(total);
  }

  await openApp();
  await press(page, 'Create a first project');
  await fill(page, { Title: TITLE, 'Target word count': '6000' });
  await press(page, 'Save project');

  await test.step('research', async () => {
    await time('research', 50);
    await save({ Notes: 'Tide tables for 1911' });
    await expectBook('', '0', 'of 6,000 words0%');
    await openTab(page, 'Today');
    await expect(byTestId(page, 'today-headline')).toHaveText('50m of research');
  });

  await test.step('a first draft, with a day logged late and a slip mended', async () => {
    await on(7);
    await time('writing', 90);
    await save({ 'Words at end': '1500' });
    await expectBook('', '1,500', 'of 6,000 words25%');

    await on(10);
    await log('writing');
    await save({ 'Words at end': '4200' });
    await log('writing');
    await save({ Day: '2027-01-08', Minutes: '80', 'Words at end': '2800' });
    await expectBook('', '4,200', 'of 6,000 words70%');

    await on(11);
    await expect(byTestId(page, 'today-words')).toHaveText('0');
    await log('writing');
    await save({ 'Words at end': '62000' });
    await byTestId(page, 'today-session').click();
    await press(page, 'Edit session');
    await save({ 'Words at end': '6200' });
    await press(page, 'Back');
    await expect(byTestId(page, 'today-words')).toHaveText('2,000');
    await expectBook('', '6,200', 'of 6,000 words100%');
  });

  await test.step('a rewrite, begun in an empty file without telling the app, with one count left blank', async () => {
    await on(14);
    await time('writing', 70);
    await save({ 'Words at end': '1200' }, 'This begins a new draft');
    await expectBook('Draft 2', '1,200', 'of 6,000 words20%');

    await on(15);
    await time('writing', 60);
    await save();
    await expectBook('Draft 2', '1,200', 'of 6,000 words20%');
    await log('writing');
    await save({ Minutes: '90', 'Words at end': '3600' });
    await expectBook('Draft 2', '3,600', 'of 6,000 words60%');

    await on(16);
    await log('writing');
    await save({ 'Words at end': '6100' });
    await expectBook('Draft 2', '6,100', 'of 6,000 words100%');
  });

  await test.step('a revision, declared the day after it began', async () => {
    await on(18);
    await log('editing');
    await save({ Minutes: '60', 'Words at end': '6000', 'Words revised': '1500' });

    await on(19);
    await openProject(page, TITLE);
    await press(page, 'Start the next draft');
    await expect(field(page, 'Words to revise')).toHaveValue('6,000');
    await press(page, 'Starts: Now');
    await fill(page, { Starts: '2027-01-18', 'Daily goal': '2000' });
    await expect(text(page, 'Draft 2 took 3h 40m over 3 days.')).toBeVisible();
    await expect(byTestId(page, 'knock-ons')).toHaveText('1 session will belong to draft 3.');
    await press(page, 'Start draft 3');
    await expectOverview('6,000', '1,500of 6,000 revised25%');
    await press(page, 'Back');

    await time('editing', 120);
    await save({ 'Words revised': '4500', 'Words at end': '5800' });
    await openTab(page, 'Today');
    await expect(byTestId(page, 'today-project')).toContainText('4,500 revised200 words cut');
    await expect(byTestId(page, 'today-words-note')).toHaveText('4,500 revised');
    await expectBook('Draft 3 · 5,800 words', '6,000', 'of 6,000 revised100%');
  });

  await test.step('a cut, logged twice in a day with no times', async () => {
    await wait(5);
    await openProject(page, TITLE);
    await press(page, 'Start the next draft');
    await choose(page, 'Cut it down');
    await fill(page, { 'Cut down to': '5000' });
    await press(page, 'Start draft 4');
    await expectOverview('5,800', '0of 800 cut0%');
    await press(page, 'Back');

    await log('editing');
    await save({ 'Words at end': '5400' });
    await expectBook('Draft 4 · 5,400 words', '400', 'of 800 cut50%');
    await log('editing');
    await save({ 'Words at end': '4980' });
    await expectBook('Draft 4 · 4,980 words', '820', 'words cut100%');
  });

  await page.goto('/');
  await openProject(page, TITLE);
  await expectOverview('4,980', '820words cut100%');
});
