import { expect, test } from '@jest/globals';

import { dataDir } from '../shared/paths';
import { assemble } from './assemble';
import { findSourceFiles } from './sources/files';

const files = dataDir() ? findSourceFiles(dataDir()) : [];
const register = files.find(({ kind }) => kind === 'mimitStations');
if (!register)
  console.warn("Not run: the test on real data, since the data folder lacks the ministry's files.");

(register ? test : test.skip)('every Italian motorway station in the real data has its code', () => {
  const { stations } = assemble(
    files.filter(({ kind }) => kind?.startsWith('mimit')),
    () => {},
    () => {},
  );
  const byId = new Map(stations.map((station) => [station.id, station]));
  const onMotorways = register
    .text()
    .split('\n')
    .filter((line) => line.includes('|Autostradale|'))
    .map((line) => line.split('|'))
    .filter(([id]) => byId.has(`mimit-${id}`));

  expect(onMotorways.length).toBeGreaterThan(0);
  for (const cells of onMotorways)
    expect(byId.get(`mimit-${cells[0]}`).motorway?.split(';')).toEqual(
      cells.at(-5).match(/\bA\d+\b/g) ?? expect.anything(),
    );
});
