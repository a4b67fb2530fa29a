import { screen } from '@testing-library/react-native';
import { readStoredState } from '../../dev/testing/readStoredState';
import { renderOnboardedApp } from '../../dev/testing/renderApp';
import { pickTime } from '../../dev/testing/settingsActions';
import { openTab, pressButton } from '../../dev/testing/userActions';
import { selectProfile } from '../store/selectors';

beforeEach(() => {
  jest.useFakeTimers();
});

it('10: shows a hint and saves nothing when quiet hours have only a start time', async () => {
  const { services } = await renderOnboardedApp();
  await openTab('Settings');

  await pickTime('From', '21:30');
  await pressButton('Save');

  expect(screen.getByText('Add an end time to save quiet hours.')).toBeVisible();
  expect(selectProfile(await readStoredState(services)).quietHours).toBeNull();
});
