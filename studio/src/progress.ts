import { throttle } from 'es-toolkit';

const LOG_INTERVAL_MS = 5000;

export interface Progress {
  label: string;
  done: number;
  total: number;
}

export type OnProgress = (progress: Progress) => void;

/** A terminal gets one line that counts up. A log file gets a new line now and then. */
export function showProgress(output: NodeJS.WriteStream): OnProgress {
  const logSometimes = throttle((line: string) => output.write(`${line}\n`), LOG_INTERVAL_MS, {
    edges: ['leading'],
  });
  return ({ label, done, total }) => {
    const line = `${label}: ${done} of ${total}`;
    if (output.isTTY) {
      output.cursorTo(0);
      output.clearLine(0);
    }
    if (done === total) {
      // Its timer would keep the process alive.
      logSometimes.cancel();
      output.write(`${line}\n`);
    } else if (output.isTTY) output.write(line);
    else logSometimes(line);
  };
}
