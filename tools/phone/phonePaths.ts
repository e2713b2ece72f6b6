import path from 'node:path';

import { outputPaths } from '../shared/paths';
import type { OutputPaths } from '../shared/paths';

/** The phone app imports its data from `generated/` in the project, wherever `CNG_OUT_DIR` points. */
export function phonePaths(root: string = '.'): OutputPaths {
  return outputPaths(path.join(root, 'generated'));
}
