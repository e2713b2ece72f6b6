import { describeError } from '../log';
import type { AnswerMessage, JobMessage } from './messages';

/** Makes this process a worker: it runs the server's jobs one at a time, and ends when the server does. */
export function serveJobs<Job, Answer>(run: (job: Job) => Promise<Answer>): void {
  const send = (message: AnswerMessage<Answer>): unknown => process.send?.(message);
  let line: Promise<unknown> = Promise.resolve();

  process.on('message', ({ id, job, deadline }: JobMessage<Job>) => {
    line = line.then(async () => {
      if (deadline !== null && Date.now() > deadline) return;
      try {
        send({ id, answer: await run(job) });
      } catch (error) {
        send({ id, failure: describeError(error) });
      }
    });
  });
  process.on('disconnect', () => process.exit());
}
