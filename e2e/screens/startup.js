export const screenStates = [
  {
    name: 'database-failure',
    options: { configureServices: ({ database }) => database.setOpenFailing(true) },
    async reachState({ page }) {
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  {
    name: 'render-failure',
    async reachState({ page, evaluateServices }) {
      await page.getByRole('tablist').waitFor();
      // Settings reads the clock format while it renders.
      await evaluateServices(({ locale }) => {
        locale.uses24HourClock = () => {
          throw new Error('uses24HourClock failed');
        };
      });
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
    },
  },
];
