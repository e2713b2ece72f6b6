import type { FastifyInstance } from 'fastify';

import { priceCap } from '../../src/domain/currencies';
import {
  MAX_COMMENT_LENGTH,
  MAX_REPORTS_PER_HOUR,
  reportProblem,
  SubmissionSchema,
} from '../../src/domain/report';
import type { ReportProblem, Submission } from '../../src/domain/report';
import type { OutputPaths } from '../../tools/shared/paths';
import { limitedAs } from '../http/rateLimits';
import { parseInput, Refusal } from '../refusal';
import type { Settings } from '../settings';
import { publishedCurrencies } from './currencies';
import { openReportStore } from './store';

function rejection(code: ReportProblem | 'hourlyLimit', currency: string): Refusal {
  const messages = {
    nothingReported: 'Give a price, a status or both.',
    priceNotPositive: 'The price must be above 0.',
    priceTooHigh: `The price must be at most ${priceCap(currency)} ${currency} per kg.`,
    commentTooLong: `The comment must be at most ${MAX_COMMENT_LENGTH} characters.`,
    hourlyLimit: `A device may send at most ${MAX_REPORTS_PER_HOUR} reports per station per hour.`,
  };
  return new Refusal(422, { code, message: messages[code] });
}

export function addReportsEndpoint(
  app: FastifyInstance,
  paths: OutputPaths,
  { stateDir, log }: Settings,
): void {
  const store = openReportStore(stateDir);
  const currencyOf = publishedCurrencies(paths, log);
  app.addHook('onClose', () => store.close());

  async function accept(submission: Submission): Promise<void> {
    const currency = await currencyOf(submission.stationId);
    if (!currency) throw new Refusal(422, { code: 'unknownStation', message: 'This station is not listed.' });
    const problem = reportProblem(submission, currency);
    if (problem) throw rejection(problem, currency);
    const outcome = await store.add({ ...submission, currency });
    if (outcome !== 'stored') throw rejection(outcome, currency);
  }

  app.post('/reports', limitedAs('reports'), async (request, reply) => {
    const submission = parseInput(SubmissionSchema, request.body);
    // A report sent again after a lost reply stays accepted, even if its station has gone since.
    if (!store.has(submission.localId)) await accept(submission);
    return reply.code(201).send({ localId: submission.localId });
  });
}
