import path from 'node:path';

import type { Settings } from '../settings';
import { createWorkerPool } from '../workers/pool';
import type { Roads } from './roads';
import type { TilesAnswer, TilesJob, TilesProblem } from './tilesWorker';

/** Where the tiles are, or a sentence on why there are none. */
export type PreparedRoads = { tileDir: string } | { reason: string };

export interface Preparation {
  /** Starts the build on the first call. Every call gives the same outcome, so a failed build is not repeated. */
  ready(): Promise<PreparedRoads>;
  close(): Promise<void>;
}

const REASONS: Record<TilesProblem | 'buildFailed', string> = {
  noEngine: 'The Valhalla routing engine has no working binary on this server.',
  missingFile: 'The road file that CNG_ROADS names does not exist.',
  unreadableFile: 'Valhalla could not build road tiles from the road file.',
  buildFailed: 'The build of the road tiles failed.',
};

/** Turns roads into Valhalla's tiles, in the background. */
export function prepareRoads(roads: Roads, { stateDir, log }: Settings): Preparation {
  const builder = createWorkerPool<TilesJob, TilesAnswer>({
    entry: require.resolve('./tilesWorker'),
    size: 1,
    timeoutMs: null,
    log,
  });
  const label = roads.kind === 'sample' ? 'invented sample roads' : roads.file;
  let outcome: Promise<PreparedRoads> | undefined;
  let closed = false;

  async function build(): Promise<PreparedRoads> {
    const answer = await builder.run({ roads, root: path.join(stateDir, 'tiles') });
    await builder.close();
    if (answer && 'tileDir' in answer) {
      log(`Routing is ready on ${label}.`);
      return answer;
    }
    const reason = REASONS[answer?.problem ?? 'buildFailed'];
    if (!closed) log(`Routing on ${label} is unavailable. ${reason} See docs/backend.md.`);
    return { reason };
  }

  return {
    ready: () => (outcome ??= build()),
    close() {
      closed = true;
      return builder.close();
    },
  };
}
