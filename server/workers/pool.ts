import { fork } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import path from 'node:path';

import type { Log } from '../log';
import type { AnswerMessage, JobMessage } from './messages';

export interface PoolOptions {
  /** A module that calls `serveJobs`. */
  entry: string;
  /** The most processes to run. Each starts when it is first needed, and again after it has died. */
  size: number;
  /** How long a job may wait and run; null for no limit. */
  timeoutMs: number | null;
  log: Log;
}

export interface WorkerPool<Job, Answer> {
  /** Resolves to null when the job failed or ran out of time, or its process died. */
  run(job: Job): Promise<Answer | null>;
  close(): Promise<void>;
}

interface Worker<Answer> {
  child: ChildProcess;
  waiting: Map<number, (answer: Answer | null) => void>;
  answerCount: number;
  ended: Promise<void>;
}

/** Runs jobs in child processes, so that slow work stalls no other call and a native crash spares the server. */
export function createWorkerPool<Job, Answer>({
  entry,
  size,
  timeoutMs,
  log,
}: PoolOptions): WorkerPool<Job, Answer> {
  const name = path.parse(entry).name;
  const workers = new Set<Worker<Answer>>();
  let lastId = 0;
  let closed = false;

  function startWorker(): Worker<Answer> {
    // A worker's output is dropped, since Valhalla's can hold positions.
    const child = fork(entry, { execArgv: ['--require', require.resolve('tsx/cjs')], stdio: 'ignore' });
    const ended = new Promise<string>((resolve) => {
      child.on('exit', (code, signal) => resolve(signal ?? `exit code ${code}`));
      child.on('error', (error: NodeJS.ErrnoException) => resolve(`${error.code}`));
    }).then((cause) => {
      workers.delete(worker);
      if (!closed && worker.waiting.size > 0) log(`${name} stopped (${cause}).`);
      for (const settle of worker.waiting.values()) settle(null);
    });
    const worker: Worker<Answer> = { child, waiting: new Map(), answerCount: 0, ended };
    child.on('message', (message: AnswerMessage<Answer>) => {
      worker.answerCount++;
      if ('failure' in message) log(`${name} failed: ${message.failure}`);
      worker.waiting.get(message.id)?.('answer' in message ? message.answer : null);
    });
    workers.add(worker);
    return worker;
  }

  function leastBusy(): Worker<Answer> {
    const [first] = [...workers].sort((a, b) => a.waiting.size - b.waiting.size);
    return first && (first.waiting.size === 0 || workers.size >= size) ? first : startWorker();
  }

  function run(job: Job): Promise<Answer | null> {
    if (closed) return Promise.resolve(null);
    const worker = leastBusy();
    const { answerCount } = worker;
    const id = ++lastId;
    return new Promise((resolve) => {
      const settle = (answer: Answer | null): void => {
        clearTimeout(timer);
        worker.waiting.delete(id);
        resolve(answer);
      };
      // A worker that answered nothing in all that time is stuck, not merely busy.
      const expire = (): unknown =>
        worker.answerCount === answerCount ? worker.child.kill('SIGKILL') : settle(null);
      const timer = timeoutMs === null ? undefined : setTimeout(expire, timeoutMs);
      worker.waiting.set(id, settle);
      const message: JobMessage<Job> = {
        id,
        job,
        deadline: timeoutMs === null ? null : Date.now() + timeoutMs,
      };
      worker.child.send(message);
    });
  }

  return {
    run,
    async close() {
      closed = true;
      for (const { child } of workers) child.kill();
      await Promise.all([...workers].map((worker) => worker.ended));
    },
  };
}
