import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import type { TestContext } from 'node:test';
import { sql } from 'kysely';
import type { SMTPServerOptions } from 'smtp-server';
import { createTestDatabase } from '../../test/support/database.ts';
import type { Database } from '../src/database/connection.ts';
import { createApi, type Api } from './api.ts';
import { startSmtpServer } from './smtp.ts';

/** As in `npm start`. */
export const NODE_ARGUMENTS = [
  '--heap-growing-percent=30',
  '--import',
  'tsx',
  join(import.meta.dirname, '../src/main.ts'),
];

interface RunningProcess {
  server: ChildProcess;
  api: Api;
}

interface Deployment {
  db: Database;
  startProcess: () => Promise<RunningProcess>;
}

/** An empty database and a mail server, on which a test starts the production entry. */
export async function prepareDeployment(
  t: TestContext,
  smtpOptions?: SMTPServerOptions,
): Promise<Deployment> {
  const { db, url: databaseUrl, drop } = await createTestDatabase();
  const servers: ChildProcess[] = [];
  t.after(async () => {
    for (const server of servers) server.kill('SIGKILL');
    await drop();
  });
  await sql`drop schema public cascade; create schema public`.execute(db);
  const smtp = await startSmtpServer(t, smtpOptions);
  const env = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'hello@example.com',
    MEDIA_FOLDER: tmpdir(),
  };

  function lastCodeFor(email: string): string {
    const mail = smtp.received.findLast(({ recipients }) => recipients.includes(email));
    return String(mail?.text?.match(/\d{6}/));
  }

  async function startProcess(): Promise<RunningProcess> {
    const server = spawn(process.execPath, NODE_ARGUMENTS, {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    servers.push(server);
    return { server, api: createApi(await addressOnceListening(server), { lastCodeFor }) };
  }

  return { db, startProcess };
}

/** Reads the address from the log. It goes on reading, as a full pipe would stall the server. */
export function addressOnceListening(server: ChildProcess & { stdout: Readable }): Promise<string> {
  return new Promise((resolve, reject) => {
    server.once('exit', () => {
      reject(new Error('The server ended before it listened.'));
    });
    createInterface(server.stdout).on('line', (line) => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
}
