import { execFileSync } from 'node:child_process';

import { jest } from '@jest/globals';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

/** The app's class names, compiled for this platform as NativeWind's Metro plugin compiles them. */
export const compiledStyles = cssToReactNativeRuntime(
  execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  }),
  { ...cssToReactNativeRuntimeOptions, inlineRem: 16 },
);

/** Under Jest, NativeWind ignores class names unless it is set up by hand. */
export function applyStyles() {
  jest.requireActual('react-native-css-interop/dist/runtime/components');
  jest.requireActual('react-native-css-interop/dist/runtime/native/styles').injectData(compiledStyles);
}
