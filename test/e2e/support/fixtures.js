import {test as base, expect} from '@playwright/test';
import {
  putInBrowser,
  setConditions,
  storedAfter,
} from '../../support/browserStore';
import {screenOf} from './screen';

export {expect};

export const test = base.extend({
  /** Every test also fails on an error in the console. */
  page: async ({page}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** Opens a page of the development server, with what each device has stored. */
  open: ({page}, provide) =>
    provide(async ({at = '/', conditions = {}, ...devices} = {}) => {
      for (const name of ['watch', 'phone']) {
        await putInBrowser(
          page,
          `tapside-${name}`,
          devices[name] ? await storedAfter(devices[name]) : {},
        );
      }
      await setConditions(page, conditions);
      await page.goto(at);
    }),

  watch: ({page}, provide) =>
    provide(screenOf(page, page.frameLocator('iframe[title="Watch"]'))),
  phone: ({page}, provide) =>
    provide(screenOf(page, page.frameLocator('iframe[title="Phone"]'))),
  /** The page itself: the controls beside the devices, or a device opened alone. */
  top: ({page}, provide) => provide(screenOf(page)),
});
