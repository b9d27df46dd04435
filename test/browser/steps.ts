/** What people do and see in the app, in their words. */
import { expect, type Locator, type Page } from '@playwright/test';
import { plainPhoto } from '../support/photos';
import { PASSWORD } from '../support/yard';

type Within = Page | Locator;

export const button = (within: Within, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const press = (within: Within, name: string | RegExp) => button(within, name).click();
export const choose = (within: Within, name: string | RegExp) =>
  within.getByRole('radio', { name, exact: true }).click();
export const field = (within: Within, name: string) =>
  within.getByLabel(name, { exact: true }).filter({ visible: true });
export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}( \\d+)?$`) });
export const sheet = (page: Page) => page.getByRole('dialog').last();
export const toast = (page: Page) => page.getByRole('status');
export const timeline = (page: Page) => page.getByRole('region', { name: 'Timeline' });
export const card = (page: Page, order) => page.getByRole('article', { name: order.reference });
export const pathOf = (order) => `/order/${order.id}`;

/** Screens further back in the stack stay in the page, so only what shows counts. */
export const shown = (within: Within, text: string | RegExp) =>
  within.getByText(text, { exact: true }).filter({ visible: true }).first();
export const sees = (within: Within, text: string | RegExp) =>
  expect(shown(within, text)).toBeVisible();

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

export async function fillYardOrder(
  page: Page,
  { number = 'csqu 305438-3', type = '20GP', days = '3' } = {},
) {
  await field(page, 'Container number').fill(number);
  await choose(page, type);
  await choose(page, 'Empty storage');
  await field(page, 'Storage days').fill(days);
}

export async function addPhotos(page: Page, via = 'Camera', pictures?: Buffer[]) {
  const choosing = page.waitForEvent('filechooser');
  await press(page, via);
  const files = (pictures ?? [await plainPhoto()]).map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await choosing).setFiles(files);
  await expect(button(page, 'Gallery')).toBeEnabled();
}

export async function captureGateIn(page: Page, condition = 'Good') {
  await addPhotos(page);
  await choose(page, condition);
  await press(page, 'Save gate-in');
}

/** Waits for the app to have fetched what it keeps for this moment, then cuts the network. */
export async function loseSignal(page: Page) {
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
}

export const regainSignal = (page: Page) => page.context().setOffline(false);

export async function expectLoaded(image: Locator) {
  await image.scrollIntoViewIfNeeded();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

/** Keeps the system notifications that the page raises in `window.raised`. */
export const watchSystemAlerts = {
  permissions: ['notifications', 'camera'],
  before: (page: Page) =>
    page.addInitScript(() => {
      window.raised = [];
      window.Notification = class extends Notification {
        constructor(title, options) {
          super(title, options);
          window.raised.push(this);
        }
      };
    }),
};

export const systemAlerts = (page: Page) =>
  page.evaluate(() => window.raised.map(({ title }) => title));
