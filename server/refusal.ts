import * as v from 'valibot';

export interface RefusalBody {
  code: string;
  message: string;
}

/** A request that the backend declines on purpose. Throwing one sends its body as the answer. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export function invalid(message: string): Refusal {
  return new Refusal(422, { code: 'invalid', message });
}

/** Validates part of a request, or refuses it with the name of the first field at fault. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw invalid(`${v.getDotPath(issue) ?? 'The request'}: ${issue.message}`);
}
