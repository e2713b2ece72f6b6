/** Writes one line for the operator. Nothing that came with a request may be passed to it. */
export type Log = (line: string) => void;

/** The kind and origin of an error. Its message is left out, since it may quote a request. */
export function describeError(error: unknown): string {
  const {
    name = 'Error',
    code = '',
    message = '',
    stack = '',
  } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack
    .replace(`${name}: ${message}`, '')
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return [`${name} ${code}`.trim(), ...frames].join('\n');
}
