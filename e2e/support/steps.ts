import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const WRITER = { email: 'writer@example.com', password: 'a long password' };

// Screens lower in a stack stay in the page, hidden, so these look only at what is shown.
const shown = { visible: true };
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter(shown).last();
export const text = (page: Page, content: string | RegExp) => page.getByText(content).filter(shown).first();
export const byTestId = (page: Page, testId: string) => page.getByTestId(testId).filter(shown);
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

export const press = (page: Page, name: string | RegExp) => button(page, name).click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
export const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function signIn(page: Page, { email, password } = WRITER) {
  await fill(page, { 'E-mail': email, Password: password });
  await press(page, 'Sign in');
  await expect(button(page, 'Forgot password?')).toBeHidden();
}

/** Starts and ends on a screen with the tab bar. */
export async function waitForSync(page: Page) {
  await openTab(page, 'Settings');
  await expect(button(page, /^Synced/)).toBeVisible({ timeout: 60_000 });
  await openTab(page, 'Today');
}

export async function openProject(page: Page, title: string, tab?: string) {
  await openTab(page, 'Projects');
  await press(page, new RegExp(`^${title}`));
  await expect(button(page, 'Edit project')).toBeVisible();
  if (tab) await openTab(page, tab);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
  ).toEqual([]);
}
