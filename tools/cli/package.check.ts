import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { install, npm } from './installation';
import type { Installation } from './installation';

const STATIONS = `id,name,city,countryCode,lat,lon
DE-1,Erdgas Nord,Hannover,DE,52.41,9.73
IT-1,Metano Sud,Milano,IT,45.43,9.2
`;

const SOURCES: Record<string, (scratch: string) => string> = {
  'npm pack': (scratch) =>
    path.join(scratch, npm(['pack', '--silent', '--pack-destination', scratch], '.').trim()),
  'a git URL (the last commit)': () => `git+${pathToFileURL('.').href}`,
};

/** The text of a successful GET, or of a POST when there is a body. */
async function read(url: string, body?: object): Promise<string> {
  const post = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(url, body && post);
  const text = await response.text();
  assert.ok(response.ok, `${url} answered ${response.status}: ${text.slice(0, 200)}`);
  return text;
}

for (const [name, source] of Object.entries(SOURCES))
  describe(`installed from ${name}`, () => {
    const scratch = mkdtempSync(path.join(tmpdir(), 'cng-package-'));
    let cli: Installation;
    before(() => {
      cli = install(source(scratch), scratch);
    });
    after(() => rmSync(scratch, { recursive: true }));

    test('it holds no data, settings or tests', () => {
      const unwanted = /^(data|generated|state)\b|\.env$|\.(test|check)\.tsx?$|\.dat$/;
      assert.deepEqual(
        cli.packagedFiles.filter((file) => unwanted.test(file)),
        [],
      );
    });

    test('find builds the sample first, and prints only its answer', () => {
      assert.equal(JSON.parse(cli.run('find', '--info')).sample, true);
    });

    test('a mistyped command and a release of the sample fail with their cause', () => {
      assert.throws(() => cli.run('fnd'), /unknown command 'fnd'/);
      assert.throws(() => cli.run('data', '--release'), /cannot ship the sample/);
    });

    test('with no command, it serves every file of the app', () =>
      cli.whileServing(async (url) => {
        assert.match(await read(url), /<title>CNG Finder</);
        const cached = (await read(`${url}/service-worker.js`)).matchAll(/\{url:"([^"]+)"/g);
        const files = [...cached].map(([, file]) => file);
        // These are the files most at risk, since npm leaves some folders of this name out of a package.
        assert.ok(files.some((file) => file.startsWith('assets/node_modules/')));
        for (const file of [...files, 'bundle/stations.dat']) assert.ok(await read(`${url}/${file}`), file);
      }));

    test('the backend answers, and reports exports what it received', () =>
      cli.whileServing(async (url) => {
        const { version } = JSON.parse(await read(`${url}/dataset/meta`));
        const { stations } = JSON.parse(await read(`${url}/dataset/${version}`));
        assert.match(await read(`${url}/places?q=Mailand`), /"IT"/);
        const trip = { start: { lat: 45.46, lon: 9.19 }, destination: { lat: 44.49, lon: 11.34 } };
        assert.ok(JSON.parse(await read(`${url}/route`, trip)).distanceKm > 190, 'Milan to Bologna');
        await read(`${url}/reports`, {
          localId: crypto.randomUUID(),
          installId: crypto.randomUUID(),
          stationId: stations[0].id,
          gasType: null,
          price: null,
          status: 'broken',
          comment: 'No pressure',
          createdAt: new Date().toISOString(),
        });
        assert.match(cli.run('reports'), /No pressure/);
      }));

    test("data builds the operator's table from the folder that .env names, and find searches it", () => {
      mkdirSync(path.join(cli.dir, 'sources/stations/tables'), { recursive: true });
      writeFileSync(path.join(cli.dir, 'sources/stations/tables/own.csv'), STATIONS);
      writeFileSync(path.join(cli.dir, '.env'), 'CNG_DATA_DIR=sources\n');
      cli.run('data', '--release');
      const { sample, stationCount } = JSON.parse(cli.run('find', '--info'));
      assert.deepEqual({ sample, stationCount }, { sample: false, stationCount: 2 });
      assert.match(cli.run('find', 'city', 'Mailand'), /Metano Sud/);
    });

    test('it wrote nothing to its package, the home folder or the temporary folder', () => {
      assert.deepEqual(cli.strayFiles(), []);
    });
  });
