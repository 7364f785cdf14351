import {expect} from '@playwright/test';

/** One device's screen as a player uses it. `root` is its frame, or a page that shows it alone. */
export function screenOf(page, root = page) {
  const visible = locator => locator.filter({visible: true});
  const startingWith = name =>
    typeof name === 'string' ? new RegExp(`^${name}\\b`) : name;
  const screen = {
    root,
    button: name => root.getByRole('button', {name: startingWith(name)}).last(),
    heading: name => root.getByRole('heading', {name, exact: true}),
    toggle: name => root.getByRole('switch', {name, exact: true}),
    option: (group, name) =>
      root
        .getByRole('radiogroup', {name: group, exact: true})
        .getByRole('radio', {name, exact: true}),
    text: text => visible(root.getByText(text, {exact: true})),
    part: testId => visible(root.getByTestId(testId)),
    zone: side => screen.part(`zone-${side}`),
    tab: name => root.getByRole('tab', {name}).click(),

    async tap(...names) {
      for (const name of names) await screen.button(name).click();
    },

    /** Taps a zone for each rally, as fast as the mouse goes. */
    async play(rallies) {
      const targets = {
        m: await centreOf(screen.zone('me')),
        o: await centreOf(screen.zone('opp')),
      };
      for (const rally of rallies)
        await page.mouse.click(targets[rally].x, targets[rally].y);
    },

    async swipe(locator, dx, dy = 0) {
      const {x, y} = await centreOf(locator);
      await page.mouse.move(x - dx / 2, y - dy / 2);
      await page.mouse.down();
      await page.mouse.move(x + dx / 2, y + dy / 2, {steps: 12});
      await page.mouse.up();
    },

    swipeBack: () => screen.swipe(root.getByRole('main'), 130),

    expectCalls: (me, opp) => expect(screen.part('call')).toHaveText([me, opp]),
    expectServe: (side, text) =>
      expect(screen.zone(side).getByTestId('serve')).toHaveText(text),
  };
  return screen;
}

export async function centreOf(locator) {
  await locator.hover({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}
