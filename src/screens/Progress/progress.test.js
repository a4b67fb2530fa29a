import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { LONGEST_TEXT } from '../../../dev/sampleData/longestText';
import { createDriveRecord, createStepRecord } from '../../../dev/sampleData/practiceRecords';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { openProgress } from '../../../dev/testing/settingsActions';
import { openTab, pressButton, pressControl, typeText } from '../../../dev/testing/userActions';

const NOW = new Date(2027, 0, 9, 9);
const step = createStepRecord();

/** Creates one drive a day with ratings, oldest first, ending lastAgeDays ago. */
function createDrives(ratings, lastAgeDays = 1) {
  return ratings.map((comfort, index) =>
    createDriveRecord(step, {
      startedAt: subDays(NOW, lastAgeDays + ratings.length - 1 - index).toISOString(),
      comfort,
      outcome: 'repeat',
    }),
  );
}

async function renderProgress(records) {
  const { services } = await renderOnboardedApp({ records });
  await openProgress();
  return services;
}

function getChart(ratings) {
  return screen.getByRole('img', { name: new RegExp(`oldest first: ${ratings.join(', ')}$`) });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

it('acknowledges falling ratings without calling them a loss', async () => {
  await renderProgress([step, ...createDrives([4, 4, 2, 2])]);

  expect(screen.getByText(/felt harder\. That happens, and it takes nothing away/)).toBeVisible();
});

it('welcomes the user back after months away', async () => {
  await renderProgress([step, ...createDrives([3, 4], 120)]);

  expect(screen.getByText(/^Welcome back\. Everything you did is still here/)).toBeVisible();
});

it('pages the chart back to the first reflection', async () => {
  const ratings = [1, 2, 3, 3, 3, 3, 3, 3, 3, 3, 4, 5];
  await renderProgress([step, ...createDrives(ratings)]);
  expect(getChart(ratings.slice(2))).toBeVisible();

  await pressButton('Earlier drives');

  expect(getChart(ratings.slice(0, 10))).toBeVisible();
  expect(screen.getByRole('button', { name: 'Earlier drives' })).toBeDisabled();
});

it('announces the dates of another page of the chart', async () => {
  const { accessibility } = await renderProgress([step, ...createDrives(Array(12).fill(3))]);

  await pressButton('Earlier drives');

  expect(accessibility.announcements).toEqual([expect.stringMatching(/^Dec\s28.*Jan\s6/)]);
});

it('lists a drive without a reflection and leaves it out of the chart', async () => {
  await renderProgress([step, createDriveRecord(step), ...createDrives([3])]);

  expect(screen.getByText('Add how it felt')).toBeVisible();
  expect(getChart([3])).toBeVisible();
});

it('keeps the reflections of a deleted step under their title', async () => {
  await renderProgress(createDrives([3]));

  expect(screen.getByText(step.data.title)).toBeVisible();
});

it('shows a title and a note at their length limits unchanged after a restart', async () => {
  const { stepTitle, reflectionNote } = LONGEST_TEXT;
  const { restartApp } = await renderOnboardedApp();
  await openTab('Practice');
  await pressButton('Add a step');
  await typeText('What will you do?', stepTitle.normalize('NFD'));
  await pressButton('Save');
  await openProgress();
  await pressButton(/I already did this/);
  await pressButton(/Zoë/);
  await pressControl('radio', '3, Okay');
  await typeText('What worked, or what was hard?', reflectionNote.normalize('NFD'));
  await pressButton('Repeat step');

  await restartApp();
  await openProgress();

  expect(screen.getByText(stepTitle)).toBeVisible();
  expect(screen.getByText(reflectionNote)).toBeVisible();
});
