import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { encodeTile } from './encodeTile.js';

const ROLE = 'tile encoder';
/** Each has its own copy of the vocabulary, and more would gain little. */
const MOST_WORKERS = 4;
const QUEUED_PER_WORKER = 3;

if (workerData === ROLE) {
  parentPort.on('message', (places) => parentPort.postMessage(encodeTile(places)));
}

/**
 * `encodeTile` for each group, in order, on several threads.
 * @param {import('./merge.js').MergedPlace[][]} groups
 */
export async function* encodeInParallel(groups) {
  const workers = Array.from(
    { length: Math.min(MOST_WORKERS, availableParallelism()) },
    () => new Worker(new URL(import.meta.url), { workerData: ROLE }),
  );
  // Groups are dealt in turn and each worker answers in order. A worker's error rejects its answer.
  const answers = workers.map((worker) => on(worker, 'message'));
  const ahead = workers.length * QUEUED_PER_WORKER;
  try {
    for (let sent = 0, done = 0; done < groups.length; done++) {
      for (; sent < Math.min(groups.length, done + ahead); sent++) {
        workers[sent % workers.length].postMessage(groups[sent]);
      }
      const { value } = await answers[done % workers.length].next();
      yield value[0];
    }
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}
