export const screenStates = [
  {
    name: 'database-failure',
    options: { configureServices: ({ database }) => database.setOpenFailing(true) },
    async reachState({ page }) {
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
];
