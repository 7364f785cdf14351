// Draws docs/screenshot.png from the running app, over sample matches: npm run screenshot
import {chromium} from '@playwright/test';
import {sampleMatches} from '../dev/sampleMatches';
import {screenOf} from '../test/e2e/support/screen';
import {
  putInBrowser,
  setConditions,
  storedAfter,
} from '../test/support/browserStore';
import {serveDevices} from '../test/support/builds';
import {launchOptions} from '../test/support/chromium';
import {gamesAll, myGames} from '../test/support/rallies';

const IN_PLAY = {
  sport: 'tennis',
  workoutOn: true,
  rallies: gamesAll(4) + myGames(2) + gamesAll(4) + myGames(1) + 'momm',
};

async function main() {
  const host = await serveDevices();
  const browser = await chromium.launch(launchOptions);
  const pictures = [];

  async function photograph(
    {device, stored, viewport, colorScheme = 'dark', frame},
    steps = async () => {},
  ) {
    const page = await browser.newPage({
      baseURL: host.origin,
      viewport,
      colorScheme,
      deviceScaleFactor: 2,
    });
    await putInBrowser(page, `tapside-${device}`, await storedAfter(stored));
    await setConditions(page, {health: 'granted'});
    await page.goto(`/${device}.html`);
    await steps(screenOf(page));
    await page.waitForTimeout(1500);
    pictures.push(
      `<img style="border: 6px solid #4a4d55; ${frame}" src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`,
    );
  }

  await photograph({
    device: 'watch',
    stored: {played: [IN_PLAY]},
    viewport: {width: 227, height: 227},
    frame: 'width: 300px; padding: 12px; background: black; border-radius: 50%',
  });
  const phone = {
    device: 'phone',
    stored: {history: sampleMatches({seed: 3})},
    viewport: {width: 390, height: 820},
    frame: 'width: 290px; border-radius: 36px',
  };
  await photograph({...phone, colorScheme: 'light'});
  await photograph(phone, screen =>
    screen.root
      .getByRole('button', {name: /^(Tennis|Padel),.*Won$/})
      .first()
      .click(),
  );
  await photograph(phone, screen => screen.tab('Statistics'));

  const sheet = await browser.newPage({viewport: {width: 1400, height: 680}});
  await sheet.setContent(
    `<body style="margin: 0; height: 100vh; display: flex; align-items: center; justify-content: space-evenly; background: #2a2d33">${pictures.join('')}`,
  );
  await sheet.screenshot({path: 'docs/screenshot.png'});
  await browser.close();
  host.close();
}

main();
