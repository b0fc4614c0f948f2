import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import type { Backend } from '../support/backend.ts';

export async function tap(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function typePin(page: Page): Promise<void> {
  for (const digit of '2468') await tap(page, digit);
}

/** Takes a new family with Mia, who is four, as far as the Profile Picker. Gives its address. */
export async function signUp(
  page: Page,
  backend: Backend,
  secondLanguage = 'None',
): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  await page.goto(backend.url);
  await page.getByLabel("Parent's e-mail").fill(email);
  await tap(page, 'Send me a code');
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(backend.mailbox.lastCodeFor(email));

  await page.getByLabel('Name').fill('Mia');
  await page.getByRole('radio', { name: String(new Date().getFullYear() - 4) }).click();
  await page.getByRole('radio', { name: secondLanguage }).last().click();
  await tap(page, 'Save');
  await typePin(page);
  await typePin(page);
  return email;
}

export async function findStory(page: Page, title: string): Promise<void> {
  await page.getByLabel('Library', { exact: true }).click();
  await page.getByLabel('Find a story').fill(title);
  await tap(page, title);
}

/** Gives a list that grows by a file's hash each time that the browser plays one to its end. */
export async function listenIn(page: Page): Promise<string[]> {
  const heard: string[] = [];
  await page.exposeFunction('onHeard', (hash: string) => heard.push(hash));
  await page.addInitScript(`
    const play = HTMLMediaElement.prototype.play;
    async function report({ target }) {
      if (!target.ended || target.isReported) return;
      target.isReported = true;
      const bytes = await (await fetch(target.src)).arrayBuffer();
      onHeard(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).slice(0, 16).toHex());
    }
    HTMLMediaElement.prototype.play = function () {
      // The app drops a clip at the first of these, so its "ended" event never comes.
      for (const type of ['timeupdate', 'pause']) this.addEventListener(type, report, true);
      return play.call(this);
    };
  `);
  return heard;
}
