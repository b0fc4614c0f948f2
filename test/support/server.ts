import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Database } from '@story/server/database/connection.ts';
import type { LoggerOption, Server } from '@story/server/http/httpServer.ts';
import { folderMediaStorage, type MediaStorage } from '@story/server/media/storage.ts';
import { buildServer } from '@story/server/server.ts';
import { createTestClock, type TestClock } from './clock.ts';
import { createTestDatabase } from './database.ts';
import { createMailbox, type Mailbox } from './mailbox.ts';

export interface TestServerOptions {
  logger?: LoggerOption;
  /** Runs before the routes are added, so that it can add hooks or plugins. */
  prepare?: (server: Server) => void;
  /** A database to start from a copy of, and the folder that holds its media. */
  template?: string;
  mediaFolder?: string;
}

export interface TestServer {
  url: string;
  db: Database;
  media: MediaStorage;
  clock: TestClock;
  mailbox: Mailbox;
  stop: () => Promise<void>;
}

/** The real API on a free loopback port, with a database and a media folder of its own. */
export async function startTestServer({
  logger = false,
  prepare,
  template,
  mediaFolder,
}: TestServerOptions = {}): Promise<TestServer> {
  const { db, drop } = await createTestDatabase(template);
  const ownFolder = await mkdtemp(join(tmpdir(), 'story-media-'));
  const media = folderMediaStorage(mediaFolder ?? ownFolder);
  const clock = createTestClock();
  const mailbox = createMailbox();
  const secret = randomBytes(32).toString('base64');
  const server = buildServer({ db, clock, mailer: mailbox, media, secret, logger });

  async function stop(): Promise<void> {
    // A reply that a test never read would otherwise hold the server open.
    server.server.closeAllConnections();
    await server.close();
    await drop();
    await rm(ownFolder, { recursive: true, force: true });
  }

  try {
    prepare?.(server);
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    return { url, db, media, clock, mailbox, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
