import path from 'node:path';

import { expect, test } from '@jest/globals';

import { newSite } from '../testing/site';
import { findRoadFile } from './roads';

const MAIN = 'europe-main-roads.osm.pbf';

test.each([
  [[MAIN, 'a.osm.pbf'], null, ['coarse', MAIN]],
  [[MAIN, 'a.osm.pbf'], 'a.osm.pbf', ['streets', 'a.osm.pbf']],
  [['a.osm.pbf', 'notes.txt'], null, ['streets', 'a.osm.pbf']],
  [['a.osm.pbf', 'b.osm.pbf'], null, null],
])('of %j, with %s named, it takes %j', (names, roadFile, expected) => {
  const site = newSite();
  const [folder] = names.map((name) => path.dirname(site.write(`data/roads/${name}`, '')));
  expect(findRoadFile({ roadFile, dataDir: path.dirname(folder) })).toEqual(
    expected && { kind: expected[0], file: path.join(folder, expected[1]) },
  );
});
