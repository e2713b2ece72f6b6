import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { LOCATION_REASON } from '../../plugins/permissionTexts';
import { LANGUAGES } from '../../src/domain/languages';
import { COLORS } from '../../src/theme/colors';
import { runTool } from '../run/runTool';
import { copyProject } from './projectCopy';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const project = copyProject();
const android = (file: string): string => path.join(project, 'android/app/src/main', file);
const ios = (file: string): string => path.join(project, 'ios/CNGFinder', file);
const text = (file: string): string => readFileSync(file, 'utf8');

let manifest: AndroidManifest;
let infoPlist: Record<string, unknown>;

before(async () => {
  runTool('expo', ['prebuild', '--no-install'], { cwd: project });
  // Once more over the result, where a careless plugin would double its lines.
  runTool('expo', ['prebuild', '--no-install', '--no-clean'], { cwd: project });
  manifest = await readAndroidManifestAsync(android('AndroidManifest.xml'));
  infoPlist = plist.parse(text(ios('Info.plist')));
});
after(() => rmSync(project, { recursive: true }));

/** The manifests of the libraries that Gradle would link, and merge into the app's. */
function libraryManifests(): Promise<AndroidManifest[]> {
  const sourceDirs = ['resolve', 'react-native-config'].flatMap((command) => {
    const args = ['node_modules/expo/bin/autolinking', command, '--platform', 'android', '--json'];
    const found: string[] = [];
    JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }), (key, value) =>
      key === 'sourceDir' ? found.push(value) : value,
    );
    return found;
  });
  const files = sourceDirs.map((dir) => path.join(dir, 'src/main/AndroidManifest.xml')).filter(existsSync);
  return Promise.all(files.map(readAndroidManifestAsync));
}

test("Android asks only for the permissions in use, the libraries' included", async () => {
  const asked = [manifest, ...(await libraryManifests())].flatMap(
    (each) => each.manifest['uses-permission']?.map(({ $ }) => $) ?? [],
  );
  const merged = new Set(asked.map((permission) => permission['android:name']));
  for (const permission of asked)
    if (permission['tools:node'] === 'remove') merged.delete(permission['android:name']);
  assert.deepEqual(
    [...merged].sort(),
    ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  );
});

test('Android neither backs up nor transfers the data', async () => {
  const { $ } = getMainApplicationOrThrow(manifest);
  assert.equal($['android:allowBackup'], 'false');
  const rules = await XML.readXMLAsync({
    path: android(`res/${$['android:dataExtractionRules']?.slice(1)}.xml`),
  });
  for (const way of ['cloud-backup', 'device-transfer'])
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      const [{ exclude }] = (
        rules['data-extraction-rules'] as Record<string, { exclude: XML.XMLObject[] }[]>
      )[way];
      assert.ok(JSON.stringify(exclude).includes(JSON.stringify({ domain, path: '.' })), `${way}: ${domain}`);
    }
});

test('Android can see map apps and diallers', () => {
  const intents = manifest.manifest.queries.flatMap((queries) => queries.intent ?? []);
  assert.deepEqual(
    intents.map(({ action, data }) => `${action?.[0].$['android:name']} ${data?.[0].$['android:scheme']}`),
    ['VIEW https', 'VIEW geo', 'VIEW tel', 'DIAL tel'].map((intent) => `android.intent.action.${intent}`),
  );
});

test('Gradle bundles the app anew for every release', () => {
  const rules = text(path.join(project, 'android/app/build.gradle')).match(/createBundle.*upToDateWhen/g);
  assert.equal(rules?.length, 1);
});

test('both apps stay upright, and Android resizes for the keyboard', () => {
  const { $ } = getMainActivityOrThrow(manifest);
  assert.equal($['android:screenOrientation'], 'portrait');
  assert.equal($['android:windowSoftInputMode'], 'adjustResize');
  assert.match(
    String(infoPlist.UISupportedInterfaceOrientations),
    /^(UIInterfaceOrientationPortrait\w*,?)+$/,
  );
});

test('iOS asks only for the position while in use, in five languages', () => {
  const key = 'NSLocationWhenInUseUsageDescription';
  assert.deepEqual(
    Object.keys(infoPlist).filter((name) => /UsageDescription|BackgroundModes/.test(name)),
    [key],
  );
  assert.equal(infoPlist[key], LOCATION_REASON.en);
  assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGES);
  for (const language of LANGUAGES) {
    const strings = text(ios(`Supporting/${language}.lproj/InfoPlist.strings`));
    assert.equal(strings, `${key} = "${LOCATION_REASON[language]}";`);
  }
});

test('iOS can see the map apps', () => {
  assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, ['comgooglemaps', 'waze', 'osmandmaps']);
});

test('iOS marks its data folders against backups once, before the app starts', () => {
  const [beforeStart] = text(ios('AppDelegate.swift')).split('factory.startReactNative');
  assert.match(beforeStart, /didFinishLaunchingWithOptions[^]*\.documentDirectory/);
  assert.equal(beforeStart.match(/isExcludedFromBackup = true/g)?.length, 1);
});

test('both apps get the icon, and a light and a dark splash screen', () => {
  assert.match(text(android('res/mipmap-anydpi-v26/ic_launcher.xml')), /<foreground[^]*<monochrome/);
  assert.match(text(android('res/values/colors.xml')), new RegExp(`iconBackground">${COLORS.light.accent}`));
  assert.match(text(android('res/values-night/colors.xml')), new RegExp(`background">${COLORS.dark.page}`));
  for (const file of [
    android('res/drawable-xhdpi/splashscreen_logo.png'),
    android('res/drawable-night-xhdpi/splashscreen_logo.png'),
    ios('Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
    ios('Images.xcassets/SplashScreenLogo.imageset/image@2x.png'),
    ios('Images.xcassets/SplashScreenLogo.imageset/dark_image@2x.png'),
  ])
    assert.ok(existsSync(file), file);
});

test('prebuild leaves package.json alone', () => {
  assert.equal(text(path.join(project, 'package.json')), text('package.json'));
});
