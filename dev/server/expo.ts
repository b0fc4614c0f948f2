import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

/** Runs Expo's command line on the dev entry until it ends, and gives its exit code. */
export async function runExpo(
  options: string[],
  { settings, isQuiet }: { settings?: Record<string, string>; isQuiet?: boolean },
): Promise<number> {
  const command = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [command, ...options], {
    cwd: resolve(import.meta.dirname, '..'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...settings },
    stdio: ['inherit', isQuiet ? 'ignore' : 'inherit', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.once(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}
