import { test as baseTest, expect } from '@playwright/test';
import { startDevice } from './device';

export { expect };

export const test = baseTest.extend({
  /** Opens a phone with storage of its own. An uncaught error on any phone fails the test. */
  async openDevice({ browser }, provideFixture) {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async options => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      return startDevice(page, options);
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
