import { screen } from '@testing-library/react-native';
import { renderOnboardedApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/userActions';

jest.useFakeTimers();

const mockRenderHome = jest.fn();
jest.mock('./HomeScreen', () => ({ HomeScreen: () => mockRenderHome() }));

beforeEach(() => mockRenderHome.mockReset());

describe('when the database cannot be opened', () => {
  async function renderWithFailingDatabase() {
    const { services, restartApp } = await renderOnboardedApp();
    services.database.setOpenFailing(true);
    await restartApp();
    return services;
  }

  it('says that nothing was deleted', async () => {
    await renderWithFailingDatabase();

    expect(screen.getByText(/Nothing has been deleted/)).toBeVisible();
  });

  it('opens the stored data on a retry', async () => {
    const services = await renderWithFailingDatabase();
    services.database.setOpenFailing(false);

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});

describe('when a screen throws', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    mockRenderHome.mockImplementation(() => {
      throw new Error('render failed');
    });
    await renderOnboardedApp();
  });

  it('shows the failure screen', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  });

  it('returns to Home on a retry', async () => {
    mockRenderHome.mockReset();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
