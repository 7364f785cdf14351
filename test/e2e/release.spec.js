import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import releaseConfig from '../../webpack.config';
import {buildWeb} from '../support/builds';
import {mine} from '../support/rallies';
import {serveFolder} from '../support/staticHost';
import {expect, test} from './support/fixtures';
import {screenOf} from './support/screen';

test.describe.configure({mode: 'default'});
test.use({viewport: {width: 390, height: 800}});

let site, host, address, modules;
test.beforeAll(async () => {
  test.setTimeout(600_000);
  modules = await buildWeb(releaseConfig);
  site = mkdtempSync(join(tmpdir(), 'tapside-'));
  cpSync('dist', join(site, 'any/folder'), {recursive: true});
  host = await serveFolder(site);
  address = `${host.origin}/any/folder/`;
});
test.afterAll(() => {
  host.close();
  rmSync(site, {recursive: true});
});

test('the build holds no stand-in and no watch screen', () => {
  expect(modules).toContain('App.tsx');
  expect(
    modules.filter(name => /^(dev|test|src\/screens\/watch)\//.test(name)),
  ).toEqual([]);
});

test("a second tab cannot overwrite the first one's match", async ({
  context,
  page,
  top: first,
}) => {
  await page.goto(address);
  await first.tap('New match', 'Tennis', 'Start');
  await first.play('m');

  const otherPage = await context.newPage();
  const second = screenOf(otherPage);
  await otherPage.goto(address);
  await expect(second.heading('Open in another tab')).toBeVisible();
  await first.play('m');
  await second.tap('Use this tab');
  await expect(first.heading('Open in another tab')).toBeVisible();
  await second.play('o');
  await second.expectCalls('30', '15');

  await second.tap('Menu');
  await otherPage.close();
  await first.expectCalls('30', '15');
});

test('after one visit it works offline, and no request leaves its origin', async ({
  context,
  page,
  top,
}) => {
  const origins = new Set();
  context.on('request', request => origins.add(new URL(request.url()).origin));
  await page.goto(address);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const session = await context.newCDPSession(page);
  const {installabilityErrors} = await session.send(
    'Page.getInstallabilityErrors',
  );
  expect(
    installabilityErrors.filter(({errorId}) => errorId !== 'in-incognito'),
  ).toEqual([]);

  host.close();
  await context.setOffline(true);
  await page.reload();
  await top.tap('New match', 'Pickleball', 'Start');
  await top.play(mine(22));
  await top.tap('Done');
  await page.reload();
  await expect(top.part('match-row')).toHaveText([/11–011–0.*Won/]);
  await top.tab('Settings');
  await expect(top.part('sync')).toHaveCount(0);
  expect([...origins]).toEqual([host.origin]);
});
