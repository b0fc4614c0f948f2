import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { addressOnceListening, NODE_ARGUMENTS } from '../../server/test/processes.ts';
import type { TestServer } from '../support/server.ts';

export interface KillableServer {
  url: string;
  pid: number | undefined;
  kill: () => Promise<unknown>;
}

const SECRET = randomBytes(32).toString('base64');

/** The production entry in a process of its own, on a test server's database and media. */
export async function startKillableServer({
  databaseUrl,
  mediaFolder,
  url,
}: TestServer): Promise<KillableServer> {
  const env = {
    DATABASE_URL: databaseUrl,
    MEDIA_FOLDER: mediaFolder,
    HOST: '127.0.0.1',
    PORT: '0',
    SECRET,
    // Families sign in on the test server, so this process sends no mail.
    SMTP_URL: url.replace('http', 'smtp'),
    MAIL_FROM: 'hello@example.com',
  };
  const server = spawn(process.execPath, NODE_ARGUMENTS, {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  function kill(): Promise<unknown> {
    server.kill('SIGKILL');
    return ended;
  }
  return { url: await addressOnceListening(server), pid: server.pid, kill };
}
