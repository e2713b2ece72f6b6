import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Finder } from '../../src/search/types';
import { answer, emptyAnswer } from './answer';
import type { Answer } from './answer';
import { readQuery } from './query';

function answerLine(finder: Finder, line: string): Answer {
  let input: unknown;
  try {
    input = JSON.parse(line.trim());
  } catch {
    return emptyAnswer('The line is not JSON.');
  }
  const query = readQuery(input);
  return typeof query === 'string' ? emptyAnswer(query) : answer(finder, query);
}

/** Writes one answer for each line that is not blank, as soon as it is read. */
export async function runBatch(finder: Finder, input: Readable, output: Writable): Promise<void> {
  async function* answers(): AsyncGenerator<string> {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      if (line.trim()) yield `${JSON.stringify(answerLine(finder, line))}\n`;
    }
  }
  await pipeline(answers, output, { end: false });
}
