import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import cors from '@fastify/cors';
import { systemClock } from '@story/server/clock.ts';
import type { Database } from '@story/server/database/connection.ts';
import type { Server } from '@story/server/http/httpServer.ts';
import { startJobs } from '@story/server/jobs/jobs.ts';
import { deriveKeys } from '@story/server/keys.ts';
import type { Mailer } from '@story/server/mail/mailer.ts';
import { folderMediaStorage, type MediaStorage } from '@story/server/media/storage.ts';
import type { PushSender } from '@story/server/push/sender.ts';
import { buildServer } from '@story/server/server.ts';
import type { Services } from '@story/server/services.ts';
import { DATABASE_URL } from './database.ts';
import { sandboxProviders } from './sandboxProviders.ts';
import { sandboxStores } from './sandboxStore.ts';

const LOCAL_FOLDER = resolve(import.meta.dirname, '../../.local');
const SECRET_FILE = resolve(LOCAL_FOLDER, 'secret');
const SECRET_BYTES = 32;

export const MEDIA_FOLDER = resolve(LOCAL_FOLDER, 'media');

const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
  },
};

const terminalPush: PushSender = {
  send(_token, { title, body }) {
    console.log(`\nPush: ${title}: ${body}\n`);
    return Promise.resolve('sent');
  },
};

export async function openMediaFolder(): Promise<MediaStorage> {
  await mkdir(MEDIA_FOLDER, { recursive: true });
  return folderMediaStorage(MEDIA_FOLDER);
}

/** The real API with stand-ins for outside services, open to phones on the local network. */
export async function startApi(db: Database, media: MediaStorage, port: number): Promise<Server> {
  const services: Services = {
    db,
    media,
    clock: systemClock,
    mailer: terminalMailer,
    stores: sandboxStores,
    providers: sandboxProviders,
    push: { ios: terminalPush, android: terminalPush },
    keys: deriveKeys(await checkoutSecret()),
  };
  const server = buildServer(services, {
    logger: { level: 'warn' },
    trustedProxies: [],
    signInCallsPerHour: Infinity,
  });
  // Only the browser preview needs this: Expo serves it from another port.
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: 'ETag',
  });
  // The plugin's hook runs after the sign-in check, so the preview could not read a 401 and refresh.
  server.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('access-control-allow-origin', '*');
    done();
  });
  await server.listen({ host: '0.0.0.0', port });
  await startJobs(services, DATABASE_URL, server.log);
  return server;
}

/** Random, because others on the network can reach this server. Kept, so that sign-ins last. */
async function checkoutSecret(): Promise<string> {
  if (!existsSync(SECRET_FILE)) {
    await writeFile(SECRET_FILE, randomBytes(SECRET_BYTES).toString('base64'), { mode: 0o600 });
  }
  return readFile(SECRET_FILE, 'utf8');
}
