import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { createDriveRecord, createStepRecord } from '../../../dev/sampleData/practiceRecords';
import { linkAccount } from '../../../dev/testing/accountActions';
import { parkCar, startDrive } from '../../../dev/testing/driveActions';
import { createSyncedDevice } from '../../../dev/testing/headlessDevice';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { advanceTime, openTab, pressButton } from '../../../dev/testing/userActions';
import { deleteRecord } from '../../store/records';

const NOW = '2027-01-09T09:00:00.000Z';
const step = createStepRecord();
const drive = createDriveRecord(step, { startedAt: NOW });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

describe('a deletion on another phone', () => {
  let server;
  let services;

  beforeEach(async () => {
    server = createFakeServer();
    services = createFakeServices({ server });
    await renderOnboardedApp({ services, records: [step, drive] });
    await linkAccount(server);
    await openTab('Home');
  });

  async function deleteOnOtherPhone({ type, id }) {
    await act(async () => {
      const otherPhone = await createSyncedDevice(server);
      await otherPhone.dispatch(deleteRecord(type, id));
      await otherPhone.runSync();
    });
    await advanceTime(2000);
  }

  it.each([
    ['the step', /Next drive/, step, 'This step was deleted'],
    ['Drive mode', 'Start step', step, 'This step was deleted'],
    ['the reflection', /Add how your last drive felt/, drive, 'This drive was deleted'],
  ])('replaces %s with a notice', async (description, buttonName, record, expectedTitle) => {
    await pressButton(buttonName);

    await deleteOnOtherPhone(record);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('still leads to Reflection when it removes the step being driven', async () => {
    await startDrive();
    await deleteOnOtherPhone(step);

    await parkCar(services);

    expect(screen.getByRole('heading', { name: 'You’re parked.' })).toBeVisible();
  });
});
