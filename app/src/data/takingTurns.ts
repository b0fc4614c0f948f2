import { Mutex } from 'es-toolkit';

export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Gives a function that runs its tasks one at a time, in the order that they were asked for. */
export function takingTurns(): InTurn {
  const mutex = new Mutex();
  return async (task) => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
