import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '../../../dev/testing/userActions';

jest.useFakeTimers();

async function openSituations(options) {
  const app = await renderApp(options);
  await pressControl('checkbox', 'I understand');
  await pressButton('Continue');
  return app;
}

async function openGoals() {
  const app = await openSituations();
  await pressControl('checkbox', 'Bridges');
  await pressButton('Continue');
  return app;
}

async function openLocationRequest() {
  const app = await openGoals();
  await typeText('Goal 1', 'Visit my sister');
  await pressButton('Continue');
  return app;
}

describe('welcome', () => {
  it.each(['Continue', 'I already have an account'])(
    'requires the acknowledgement before "%s"',
    async buttonName => {
      await renderApp();

      await pressButton(buttonName);

      expect(screen.getByText('Tick “I understand” to continue.')).toBeVisible();
    },
  );
});

describe('situations', () => {
  it('requires at least one', async () => {
    await openSituations();

    await pressButton('Continue');

    expect(screen.getByText('Pick at least one to continue.')).toBeVisible();
  });

  it('uses British road words in a British region', async () => {
    const services = createFakeServices();
    services.locale.setRegion('GB');

    await openSituations({ services });

    expect(screen.getByRole('checkbox', { name: 'Motorways' })).toBeVisible();
  });
});

describe('goals', () => {
  it('treats white space as no goal', async () => {
    await openGoals();

    await typeText('Goal 1', '   ');
    await pressButton('Continue');

    expect(screen.getByText(/Add one goal to continue/)).toBeVisible();
  });

  it('accepts 80 code points that take 160 UTF-16 units', async () => {
    await openGoals();

    await typeText('Goal 1', '🚗'.repeat(80));
    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Allow location' })).toBeVisible();
  });

  it('refuses 81 code points and names the excess', async () => {
    await openGoals();

    await typeText('Goal 1', 'a'.repeat(81));
    await pressButton('Continue');

    expect(screen.getByText('Shorten this by one character to save it.')).toBeVisible();
  });

  it('offers no fourth field', async () => {
    await openGoals();

    await typeText('Goal 1', 'First');
    await pressButton('Add another goal');
    await typeText('Goal 2', 'Second');
    await pressButton('Add another goal');
    await typeText('Goal 3', 'Third');

    expect(screen.queryByRole('button', { name: 'Add another goal' })).toBeNull();
  });

  it('fills the empty field from an idea', async () => {
    await openGoals();

    await pressButton('Visit someone I miss');

    expect(screen.getByLabelText('Goal 1')).toHaveDisplayValue('Visit someone I miss');
  });

  it('shows a hint and keeps the text when the write fails', async () => {
    const { services } = await openGoals();
    services.database.setWriteFailing(true);

    await typeText('Goal 1', 'Visit my sister');
    await pressButton('Continue');

    expect(screen.getByText(/That didn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Goal 1')).toHaveDisplayValue('Visit my sister');
  });

  it('asks before Back discards typed text', async () => {
    await openGoals();

    await typeText('Goal 1', 'Visit my sister');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeVisible();
  });

  it('asks before Back discards text typed after an earlier save', async () => {
    await openLocationRequest();
    await pressButton('Back');

    await typeText('Goal 1', 'Visit my brother');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeVisible();
  });

  it('goes back once the discard is confirmed', async () => {
    await openGoals();
    await typeText('Goal 1', 'Visit my sister');
    await pressButton('Back');

    await pressButton('Discard changes');

    expect(screen.getByRole('checkbox', { name: 'Bridges' })).toBeChecked();
  });
});

describe('location', () => {
  it.each([
    ['Allow location', 1],
    ['Not now', 0],
  ])('after "%s" has requested the permission %i times', async (buttonName, expectedCount) => {
    const { services } = await openLocationRequest();

    await pressButton(buttonName);

    expect(services.location.getPermissionRequestCount()).toBe(expectedCount);
  });

  it('does not repeat onboarding after a restart', async () => {
    const { restartApp } = await openLocationRequest();
    await pressButton('Not now');

    await restartApp();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
