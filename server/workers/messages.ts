export interface JobMessage<Job> {
  id: number;
  job: Job;
  /** The time after which nobody waits for the answer, if there is one. */
  deadline: number | null;
}

/** `failure` is safe to log. */
export type AnswerMessage<Answer> = { id: number; answer: Answer } | { id: number; failure: string };
