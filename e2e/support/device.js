/**
 * @typedef {object} DeviceOptions
 * @property {boolean} [isOnboarded] False starts a fresh install. The default is true.
 * @property {object} [profile] Fields that replace those of the onboarded profile.
 * @property {Array<{type: string, id: string, data: object}>} [records]
 * @property {object} [deviceState]
 * @property {number} [sampleDayCount] Days of sample history to add.
 * @property {Date | string} [time] Starts `page.clock` at this time. It then runs normally.
 * @property {(services: object) => void} [configureServices] Runs in the page before the app starts.
 */

/**
 * Starts the app in `page`.
 *
 * @param {import('@playwright/test').Page} page
 * @param {DeviceOptions} [options]
 */
export async function startDevice(page, options = {}) {
  const { isOnboarded = true, time, configureServices, ...dataOptions } = options;

  /** Calls `callback(services, argument)` in the page. It cannot use variables of the test. */
  async function evaluateServices(callback, argument) {
    const services = await page.waitForFunction(() => window.device?.services);
    return services.evaluate(callback, argument);
  }

  /** Loads the page with new fakes. The database and the keychain are kept. */
  async function launchApp(seed) {
    await page.goto('/app.html?deferStart');
    await page.waitForFunction(() => window.device);
    if (seed) {
      await page.evaluate(data => window.device.seedData(data), seed);
    }
    if (configureServices) {
      await evaluateServices(configureServices);
    }
    await page.evaluate(() => window.device.startApp());
  }

  if (time) {
    await page.clock.install({ time });
  }
  await launchApp(isOnboarded ? dataOptions : null);

  return {
    page,
    evaluateServices,
    restartApp: () => launchApp(),
    setSpeedKph: speedKph =>
      evaluateServices(({ location }, value) => location.setSpeedKph(value), speedKph),
    setOnline: isOnline =>
      evaluateServices(({ network }, value) => network.setOnline(value), isOnline),
    setFontScale: fontScale =>
      evaluateServices(({ display }, value) => display.setFontScale(value), fontScale),
    getOpenedUrls: () => evaluateServices(({ links }) => links.openedUrls),
    getRequests: () => evaluateServices(({ network }) => network.requests),
  };
}
