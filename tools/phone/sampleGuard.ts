import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { MetroConfig } from 'expo/metro-config';
import * as v from 'valibot';

import { BUNDLED_MANIFEST } from '../../src/domain/bundle';
import { ManifestSchema } from '../../src/domain/dataset';
import { phonePaths } from './phonePaths';

interface Build {
  dev: boolean;
  platform?: string | null;
}

/** Throws when a phone build has no dataset, or when a release would ship invented stations. */
export function checkBundledData(root: string, build: Build, env: NodeJS.ProcessEnv): void {
  if (build.platform !== 'ios' && build.platform !== 'android') return;
  const file = path.join(phonePaths(root).bundle, BUNDLED_MANIFEST);
  if (!existsSync(file)) throw new Error('The phone app has no dataset to ship. Run `npm run data` first.');
  if (build.dev || env.CNG_ALLOW_SAMPLE === '1') return;
  if (v.parse(ManifestSchema, JSON.parse(readFileSync(file, 'utf8'))).sample)
    throw new Error(
      'A release build refuses the sample, whose stations are invented. ' +
        'Put source files in data/ and run `npm run data`. ' +
        'To check only that the app bundles, set CNG_ALLOW_SAMPLE=1, and do not ship the result.',
    );
}

/** Gradle, Xcode and `expo export` all bundle through Metro, which asks for these options once per bundle. */
export function withSampleGuard(config: MetroConfig): MetroConfig {
  const { projectRoot = '.', transformer } = config;
  return {
    ...config,
    transformer: {
      ...transformer,
      getTransformOptions: async (entries, build, dependenciesOf) => {
        checkBundledData(projectRoot, build, process.env);
        return (await transformer?.getTransformOptions?.(entries, build, dependenciesOf)) ?? {};
      },
    },
  };
}
