import {level} from '../support/rallies';
import {expect, test} from './support/fixtures';
import {centreOf} from './support/screen';

for (const [device, viewport, closeMenu] of [
  ['watch', {width: 192, height: 192}, 'Score'],
  ['phone', {width: 390, height: 800}, 'Close'],
]) {
  test.describe(`on the ${device}`, () => {
    test.use({viewport, hasTouch: true});

    let me, opp, touch;
    test.beforeEach(async ({page, open, top}) => {
      await open({
        at: `/${device}.html`,
        [device]: {played: [{sport: 'squash', rallies: 'mo'}]},
      });
      [me, opp] = [
        await centreOf(top.zone('me')),
        await centreOf(top.zone('opp')),
      ];
      const session = await page.context().newCDPSession(page);
      touch = (type, ...touchPoints) =>
        session.send('Input.dispatchTouchEvent', {type, touchPoints});
    });

    async function expectMenuAndNoPoint(screen) {
      await expect(screen.heading('Menu')).toBeVisible();
      await screen.tap(closeMenu);
      await screen.expectCalls('1', '1');
    }

    test('every touch scores, however fast', async ({page, top}) => {
      for (const rally of level(20))
        await page.touchscreen.tap(...Object.values(rally === 'm' ? me : opp));
      await top.expectCalls('21', '21');
    });

    test('a touch that lingers and slides a little still scores', async ({
      page,
      top,
    }) => {
      await touch('touchStart', me);
      await touch('touchMove', {x: me.x + 14, y: me.y + 14});
      await page.waitForTimeout(100);
      await touch('touchEnd');
      await top.expectCalls('2', '1');
    });

    test('a long press opens the menu and scores nothing', async ({
      page,
      top,
    }) => {
      // On the watch the menu's Undo comes up under this finger.
      await touch('touchStart', {x: me.x, y: me.y + 45});
      await top.heading('Menu').waitFor();
      await page.waitForTimeout(400);
      await touch('touchEnd');
      await expectMenuAndNoPoint(top);

      await top.zone('opp').hover();
      await page.mouse.down();
      await top.heading('Menu').waitFor();
      await page.mouse.up();
      await expectMenuAndNoPoint(top);
    });

    test('a swipe opens the menu and scores nothing', async ({top}) => {
      await touch('touchStart', me);
      for (const dy of [10, 20, 30, 40])
        await touch('touchMove', {x: me.x, y: me.y + dy});
      await touch('touchEnd');
      await expectMenuAndNoPoint(top);

      await top.swipe(top.zone('me'), 50);
      await expectMenuAndNoPoint(top);
    });

    test('the second half of a double tap scores nothing and confirms nothing', async ({
      page,
      top,
    }) => {
      await page.clock.install();
      async function doubleTap(first, second) {
        await top.button(first).hover();
        await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
        await top.tap(first);
        await second.click({force: true});
        await page.clock.resume();
      }
      await top.tap('Menu');
      await doubleTap('Reset', top.button('Reset'));
      await top.tap('Cancel');
      await doubleTap('Undo', top.zone('me'));
      await top.expectCalls('1', '0');
    });

    test('two fingers score nothing, and the next tap counts', async ({
      page,
      top,
    }) => {
      await touch('touchStart', {...me, id: 0});
      await touch('touchStart', {...me, id: 0}, {...opp, id: 1});
      await touch('touchEnd');
      await page.touchscreen.tap(opp.x, opp.y);
      await top.expectCalls('1', '2');
    });
  });
}
