import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

function usualPlaces(env: NodeJS.ProcessEnv): string[] {
  const windowsFolders = [env.PROGRAMFILES, env['PROGRAMFILES(X86)'], env.LOCALAPPDATA];
  return [
    '/usr/bin/chromium',
    '/snap/bin/chromium',
    '/opt/google/chrome/chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ...windowsFolders.flatMap((dir) => (dir ? path.join(dir, 'Google/Chrome/Application/chrome.exe') : [])),
  ];
}

/** The installed Chromium or Chrome: `CHROMIUM_PATH`, else on `PATH`, else in a usual place. */
export function findChromium(env: NodeJS.ProcessEnv, places: string[] = usualPlaces(env)): string | null {
  const named = env.CHROMIUM_PATH;
  if (named && !existsSync(named))
    throw new Error(`CHROMIUM_PATH names a file that does not exist: ${named}`);
  const folders = (env.PATH ?? '').split(path.delimiter).filter(Boolean);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  return named || ([...onPath, ...places].find((file) => existsSync(file)) ?? null);
}
