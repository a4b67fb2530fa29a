const options = { isOnboarded: false, time: '2027-01-09T09:00' };

function pressContinue(page) {
  return page.getByRole('button', { name: 'Continue' }).click();
}

async function acknowledgeDisclaimer({ page }) {
  await page.getByRole('checkbox', { name: 'I understand' }).click();
}

async function selectSituations({ page }) {
  await acknowledgeDisclaimer({ page });
  await pressContinue(page);
  await page.getByRole('checkbox', { name: 'Highways' }).click();
  await page.getByRole('checkbox', { name: 'Bridges' }).click();
}

async function openGoals({ page }) {
  await selectSituations({ page });
  await pressContinue(page);
  await page.getByLabel('Goal 1').waitFor();
}

export const screenStates = [
  { name: 'welcome', options, reachState: acknowledgeDisclaimer },
  {
    name: 'welcome-evening-hint',
    options: { ...options, time: '2027-01-09T20:00' },
    reachState: ({ page }) => pressContinue(page),
  },
  { name: 'situations', options, reachState: selectSituations },
  {
    name: 'goals-empty-hint',
    options,
    async reachState({ page }) {
      await openGoals({ page });
      await pressContinue(page);
    },
  },
  {
    name: 'goals-too-long',
    options,
    async reachState({ page }) {
      await openGoals({ page });
      await page.getByLabel('Goal 1').fill('Visit my sister across the river');
      await page.getByRole('button', { name: 'Add another goal' }).click();
      await page.getByLabel('Goal 2').fill('Drive the children to school and back. '.repeat(3));
    },
  },
  {
    name: 'location',
    options,
    async reachState({ page }) {
      await openGoals({ page });
      await page.getByRole('button', { name: 'Visit someone I miss' }).click();
      await pressContinue(page);
      await page.getByRole('button', { name: 'Allow location' }).waitFor();
    },
  },
];
