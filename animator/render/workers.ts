import { fork, type ChildProcess } from 'node:child_process';
import type { Outcome } from './worker';

const ask = (worker: ChildProcess, asset: string) =>
  new Promise<Outcome>((resolve) => {
    worker.removeAllListeners('exit').once('exit', () => resolve({ faults: ['The process rendering it ended.'] }));
    worker.once('message', resolve).send(asset);
  });

/** Shares the assets among `jobs` processes, each with its own solver, browser and encoder. */
export async function renderInWorkers(
  assets: readonly string[],
  jobs: number,
  report: (asset: string, outcome: Outcome) => Promise<void>,
) {
  const queue = assets.values();
  async function work() {
    let worker: ChildProcess | undefined;
    for (const asset of queue) {
      if (!worker?.connected) worker = fork(new URL('worker.ts', import.meta.url));
      await report(asset, await ask(worker, asset));
    }
    if (worker?.connected) worker.disconnect();
  }
  await Promise.all(Array.from({ length: jobs }, work));
}
