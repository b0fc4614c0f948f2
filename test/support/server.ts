import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sandboxProviders } from '@story/dev/server/sandboxProviders.ts';
import { sandboxStores } from '@story/dev/server/sandboxStore.ts';
import type { Database } from '@story/server/database/connection.ts';
import type { Server } from '@story/server/http/httpServer.ts';
import { deriveKeys } from '@story/server/keys.ts';
import { folderMediaStorage, type MediaStorage } from '@story/server/media/storage.ts';
import type { PushSender } from '@story/server/push/sender.ts';
import { buildServer, type ServerOptions } from '@story/server/server.ts';
import type { Services } from '@story/server/services.ts';
import { createTestClock, type TestClock } from './clock.ts';
import { createTestDatabase } from './database.ts';
import { createMailbox, type Mailbox } from './mailbox.ts';

export interface TestServerOptions extends Partial<ServerOptions> {
  /** Runs before the routes are added, so that it can add hooks or plugins. */
  prepare?: (server: Server) => void;
  /** A database to start from a copy of, and the folder that holds its media. */
  template?: string;
  mediaFolder?: string;
  clock?: TestClock;
  /** Take the place of the usual stand-ins. */
  services?: Partial<Pick<Services, 'media' | 'stores' | 'providers' | 'push'>>;
}

export interface TestServer {
  url: string;
  db: Database;
  media: MediaStorage;
  clock: TestClock;
  mailbox: Mailbox;
  /** For a test that runs a background job by itself. */
  services: Services;
  databaseUrl: string;
  mediaFolder: string;
  stop: () => Promise<void>;
}

const silentPush: PushSender = { send: () => Promise.resolve('sent') };

/** The real API on a free loopback port, with a database and a media folder of its own. */
export async function startTestServer({
  logger = false,
  trustedProxies = [],
  signInCallsPerHour = Infinity,
  prepare,
  template,
  mediaFolder: sharedFolder,
  clock = createTestClock(),
  services: replacements,
}: TestServerOptions = {}): Promise<TestServer> {
  const { db, url: databaseUrl, drop } = await createTestDatabase(template);
  const ownFolder = await mkdtemp(join(tmpdir(), 'story-media-'));
  const mediaFolder = sharedFolder ?? ownFolder;
  const mailbox = createMailbox();
  const secret = randomBytes(32).toString('base64');
  const services: Services = {
    db,
    clock,
    mailer: mailbox,
    media: folderMediaStorage(mediaFolder),
    stores: sandboxStores,
    providers: sandboxProviders,
    push: { ios: silentPush, android: silentPush },
    keys: deriveKeys(secret),
    ...replacements,
  };
  const server = buildServer(services, { logger, trustedProxies, signInCallsPerHour });

  async function stop(): Promise<void> {
    // A reply that a test never read, or a client that reconnects, would hold the server open.
    server.server.on('connection', (socket) => socket.destroy());
    server.server.closeAllConnections();
    await server.close();
    await drop();
    await rm(ownFolder, { recursive: true, force: true });
  }

  try {
    prepare?.(server);
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    return {
      url,
      db,
      media: services.media,
      clock,
      mailbox,
      services,
      databaseUrl,
      mediaFolder,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
