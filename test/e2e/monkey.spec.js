// Random taps, swipes and reloads. MONKEY_STEPS and MONKEY_SEED choose the run.
import {sampleMatches} from '../../dev/sampleMatches';
import {pick, seededRandom} from '../../dev/seededRandom';
import {expect, test} from './support/fixtures';

const STEPS = Number(process.env.MONKEY_STEPS ?? 200);
const SEED = Number(process.env.MONKEY_SEED ?? 1);

for (const [device, width, height] of [
  ['watch', 192, 192],
  ['phone', 360, 640],
]) {
  test(`${STEPS} random steps on the ${device} meet no error and no dead end`, async ({
    page,
    open,
  }) => {
    test.setTimeout(60_000 + STEPS * 1500);
    const random = seededRandom(SEED);
    const anywhere = () => [random() * width, random() * height];
    const {mouse, keyboard} = page;

    const tap = () => mouse.click(...anywhere());
    async function tapRepeatedly() {
      const spot = anywhere();
      for (let taps = 0; taps < 12; taps++) await mouse.click(...spot);
    }
    async function swipe() {
      await mouse.move(...anywhere());
      await mouse.down();
      await mouse.move(...anywhere(), {steps: 5});
      await mouse.up();
    }
    const scroll = () => mouse.wheel(0, (random() - 0.35) * 3 * height);
    const rare = [
      () => page.reload(),
      () => mouse.click(...anywhere(), {delay: 650}),
      () => keyboard.press('Escape'),
      () => keyboard.insertText('é😀<'),
    ];
    const steps = [
      ...Array(11).fill(tap),
      tapRepeatedly,
      swipe,
      swipe,
      ...Array(5).fill(scroll),
      () => pick(random, rare)(),
    ];

    await page.setViewportSize({width, height});
    await open({
      at: `/${device}.html`,
      [device]: {history: sampleMatches({seed: SEED})},
    });
    for (let step = 0; step < STEPS; step++) {
      await expect(
        page.getByRole('heading').or(page.getByRole('dialog')).first(),
        `a screen after step ${step}`,
      ).toBeVisible();
      await pick(random, steps)();
    }
  });
}
