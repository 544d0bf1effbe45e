import { expect, test } from './support/fixtures';
import { button, field, fill, press, text } from './support/steps';

const MESSAGE = 'The timer stopped overnight.';

test('on a small screen a double tap sends once, with no error and the ticket number in view', async ({
  page,
  server,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ path: '/support' });
  for (const count of [1, 2]) {
    await fill(page, { Message: MESSAGE });
    await field(page, 'Attach device and app version').click();
    await button(page, 'Send').dblclick({ delay: 150 });
    await expect.poll(() => server.mail.length).toBe(count);
    await expect(text(page, server.mail.at(-1).subject.match(/WS-\d+/)[0])).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('alert')).toBeHidden();
  }
  expect(server.mail).toHaveLength(2);
});

test('a message says why it waits, and after a refusal can be edited or tried again', async ({
  page,
  context,
  server,
  openApp,
}) => {
  await openApp({ path: '/support' });
  server.setFault({ fail: 503 });
  await fill(page, { Message: MESSAGE });
  await press(page, 'Send');
  await expect(text(page, 'Queued: the app will keep trying')).toBeVisible();
  await context.setOffline(true);
  await expect(text(page, 'will send when online')).toBeVisible();

  server.setFault();
  await page.route('**/support', (route) => route.fulfill({ status: 422, json: { message: 'Not today.' } }));
  await context.setOffline(false);
  await press(page, 'Edit');
  await expect(field(page, 'Message')).toHaveValue(MESSAGE);
  expect(await button(page, 'Try again').count()).toBe(0);
  await press(page, 'Send');
  await expect(text(page, 'Not sent. Not today.')).toBeVisible();
  await page.unroute('**/support');
  await press(page, 'Try again');
  await expect(text(page, 'Sent. Your ticket number is WS-')).toBeVisible();
});
