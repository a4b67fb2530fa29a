import { screen } from '@testing-library/react-native';
import { LONGEST_TEXT } from '../../dev/sampleData/longestText';
import { createStepRecord } from '../../dev/sampleData/practiceRecords';
import { renderOnboardedApp } from '../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../dev/testing/userActions';

async function openMessage() {
  await pressButton(/Next drive/);
  await pressButton(/Tell a passenger/);
}

async function renderMessage(stepFields) {
  const app = await renderOnboardedApp({ records: [createStepRecord(stepFields)] });
  await openMessage();
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('shares the previewed text, with the longest title unchanged', async () => {
  const { services } = await renderMessage({ title: LONGEST_TEXT.stepTitle });

  await pressButton('Share this message');

  const [text] = services.sharing.sharedTexts;
  expect(text).toContain(`Today’s step: ${LONGEST_TEXT.stepTitle}\n`);
  expect(screen.getByText(text)).toBeVisible();
});

it('does not ask for quiet and small talk together', async () => {
  await renderMessage();

  await pressControl('checkbox', 'Quiet');
  await pressControl('checkbox', 'Small talk');

  expect(screen.getByRole('checkbox', { name: 'Quiet' })).not.toBeChecked();
});

it('remembers what helps after a restart', async () => {
  const { restartApp } = await renderMessage();
  await pressControl('checkbox', 'Quiet');

  await restartApp();
  await openMessage();

  expect(screen.getByRole('checkbox', { name: 'Quiet' })).toBeChecked();
});

it('says so when the share sheet does not open', async () => {
  const { services } = await renderMessage();
  services.sharing.setFailing(true);

  await pressButton('Share this message');

  expect(screen.getByText(/^Sharing didn’t open/)).toBeVisible();
});
