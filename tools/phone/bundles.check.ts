import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { buildData } from '../data/build';
import { runTool } from '../run/runTool';
import { buildPhoneAssets } from './phoneAssets';
import { phonePaths } from './phonePaths';
import { copyProject } from './projectCopy';

const PLATFORMS = ['android', 'ios'];
const BACKEND_URL = 'https://backend.invalid';

/** Hermes ships no compiler for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const output = mkdtempSync(path.join(tmpdir(), 'cng-bundles-'));
const sampleProject = copyProject();

before(async () => {
  await buildPhoneAssets();
  await buildData({ sourceDir: null, paths: phonePaths(sampleProject) });
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runTool('expo', ['export', ...platforms, ...BYTECODE, '--output-dir', output], {
    env: { ...process.env, CNG_ALLOW_SAMPLE: '1', EXPO_PUBLIC_BACKEND_URL: BACKEND_URL },
  });
});
after(() => {
  for (const dir of [output, sampleProject]) rmSync(dir, { recursive: true });
});

function exported(platform: string): { bundle: string; assets: { path: string }[] } {
  return JSON.parse(readFileSync(path.join(output, 'metadata.json'), 'utf8')).fileMetadata[platform];
}

const digest = (file: string): string => createHash('sha256').update(readFileSync(file)).digest('hex');

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds the backend's address, and ships every data file`, (context) => {
    const { bundle, assets } = exported(platform);
    context.diagnostic(`${bundle}: ${statSync(path.join(output, bundle)).size} bytes`);
    assert.ok(readFileSync(path.join(output, bundle)).includes(BACKEND_URL));
    const shipped = assets.map((asset) => digest(path.join(output, asset.path)));
    const dataDir = phonePaths().bundle;
    for (const name of readdirSync(dataDir))
      assert.ok(shipped.includes(digest(path.join(dataDir, name))), name);
  });

  const releases = {
    'expo export': ['export'],
    "Gradle's and Xcode's bundling step": [
      'export:embed',
      '--dev',
      'false',
      '--bundle-output',
      'dist/bundle',
    ],
  };
  for (const [name, args] of Object.entries(releases))
    test(`${name} refuses the sample for ${platform}`, () => {
      const env = { ...process.env, CNG_ALLOW_SAMPLE: undefined };
      assert.throws(
        () => runTool('expo', [...args, '--platform', platform], { cwd: sampleProject, stdio: 'pipe', env }),
        /refuses the sample.*CNG_ALLOW_SAMPLE=1/,
      );
    });
}
