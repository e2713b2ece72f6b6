import { execFileSync } from 'node:child_process';

import { expect, test } from '@jest/globals';

import { newSite, submission } from '../testing/site';
import { reportsCsv } from './csv';
import { openReportStore } from './store';

async function siteWith(...reports) {
  const site = newSite();
  const store = openReportStore(site.stateDir);
  const rest = { status: null, comment: null, currency: 'EUR' };
  await Promise.all(reports.map((fields) => store.add(submission({ ...rest, ...fields }))));
  await store.close();
  return site;
}

test.each([
  ['=1+1', "'=1+1"],
  ['+39 02 1234', "'+39 02 1234"],
  ['-2', "'-2"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['  =1+1', "'  =1+1"],
  ['\0=1+1', "' =1+1"],
  ['before\0after', 'before after'],
  ['closed;=1+1', "closed;'=1+1"],
  ['closed\n=1+1', "closed\n'=1+1"],
  ['1+1=2; well-lit, fine', '1+1=2; well-lit, fine'],
])('%j cannot start a formula, as a comment or as an id', async (text, cell) => {
  const site = await siteWith({ comment: text, localId: text });
  expect(await site.exported()).toMatchObject([{ comment: cell, localId: cell }]);
});

test('the command prints every report in the order of arrival', async () => {
  const ids = Array.from({ length: 250 }, (_, i) => `report-${250 - i}`);
  const { stateDir } = await siteWith(...ids.map((localId) => ({ localId })));
  const output = execFileSync(
    process.execPath,
    ['--require', require.resolve('tsx/cjs'), require.resolve('../exportReports')],
    {
      env: { ...process.env, CNG_STATE_DIR: stateDir },
      encoding: 'utf8',
    },
  );
  expect(output.split('\r\n').map((line) => line.split(',')[0])).toEqual(['\uFEFFlocalId', ...ids, '']);
});

test('a folder with no database is an error, not an empty export', () => {
  expect(() => reportsCsv(newSite().stateDir)).toThrow(/no report database/);
});
