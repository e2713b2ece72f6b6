import { buildMapAssets } from '../mapAssets/buildMapAssets';
import { buildWeb } from '../web/buildWeb';
import { withoutAppSettings } from './appSettings';
import { findChromium } from './chromium';
import { runMain } from './runMain';
import { runTool } from './runTool';

function installPlaywrightBrowser(): void {
  try {
    runTool('playwright', ['install', 'chromium']);
  } catch {
    throw new Error('The browser tests cannot run. Install Chromium or Chrome, or set CHROMIUM_PATH.');
  }
}

async function browserTests(env: NodeJS.ProcessEnv): Promise<void> {
  const browser = findChromium(env);
  if (!browser) installPlaywrightBrowser();
  await buildWeb(env);
  runTool('playwright', ['test'], { env: { ...env, CHROMIUM_PATH: browser ?? undefined } });
}

runMain(async () => {
  // An app built with someone's backend address would send the tests' reports there.
  const env = withoutAppSettings(process.env);
  const steps: Record<string, () => unknown> = {
    'Map assets': () => buildMapAssets(),
    Lint: () => runTool('eslint', ['.']),
    Types: () => runTool('tsc', ['--noEmit']),
    Jest: () => runTool('jest', [], { env }),
    'Browser tests': () => browserTests(env),
  };
  for (const [name, step] of Object.entries(steps)) {
    console.log(`\n== ${name}`);
    await step();
  }
});
