import type { TestContext } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import fastify from 'fastify';
import { sql } from 'kysely';
import type { TestServer } from '../../test/support/server.ts';
import type { Database } from '../src/database/connection.ts';
import { startJobs } from '../src/jobs/jobs.ts';

const POLL_MS = 50;
const HANG_MS = 240_000;

export async function until(isDone: () => boolean | Promise<boolean>): Promise<void> {
  const signal = AbortSignal.timeout(HANG_MS);
  while (!(await isDone())) await setTimeout(POLL_MS, undefined, { signal });
}

/** Runs the real job queue for the length of one test. */
export async function startTestJobs(t: TestContext, server: TestServer): Promise<void> {
  const runner = await startJobs(server.services, server.databaseUrl, fastify().log);
  t.after(() => runner.stop());
}

export async function queueJob(db: Database, task: string): Promise<void> {
  await sql`select graphile_worker.add_job(${task})`.execute(db);
}

export function untilJobsAreDone(db: Database): Promise<void> {
  const jobs = sql`select from graphile_worker.jobs`;
  return until(async () => (await jobs.execute(db)).rows.length === 0);
}
