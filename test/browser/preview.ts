import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { runExpo } from '@story/dev/server/expo.ts';
import { chromium, type Browser, type Page } from 'playwright-core';
import which from 'which';
import { startBackend, type Backend } from '../support/backend.ts';
import { publishTemplate } from '../support/libraryTemplate.ts';

export interface Preview {
  backend: Backend;
  browser: Browser;
  /** A phone-sized page with nothing stored, not yet at any address. */
  newPage: () => Promise<Page>;
  stop: () => Promise<void>;
}

const EXPORTED = resolve(import.meta.dirname, '../../.local/preview');
const PATIENCE_MS = 60_000;

const CHROMIUM_OPTIONS = [
  '--autoplay-policy=no-user-gesture-required',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
];

/** The dev entry, built for production and served by a real API with the real library. */
export async function startPreview(): Promise<Preview> {
  const exitCode = await runExpo(['export', '--platform', 'web', '--output-dir', EXPORTED], {
    isQuiet: true,
  });
  if (exitCode !== 0) throw new Error('Expo could not export the preview.');
  const dropTemplate = await publishTemplate();
  const backend = await startBackend({
    prepare: (server) =>
      void server.register(fastifyStatic, { root: EXPORTED, immutable: true, maxAge: '1h' }),
  });
  const executablePath = await which(process.env.CHROMIUM || 'chromium');
  const browser = await chromium.launch({ executablePath, args: CHROMIUM_OPTIONS });

  async function newPage(): Promise<Page> {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      locale: 'en',
      timezoneId: 'Asia/Kolkata',
    });
    page.setDefaultTimeout(PATIENCE_MS);
    // The browser runs on the real clock.
    backend.clock.set(new Date());
    return page;
  }

  async function stop(): Promise<void> {
    await browser.close();
    await backend.stop();
    await dropTemplate();
  }

  return { backend, browser, newPage, stop };
}
