import { screen } from '@testing-library/react-native';
import { createDriveRecord, createStepRecord } from '../../dev/sampleData/practiceRecords';
import { parkCar, startDrive } from '../../dev/testing/driveActions';
import { renderLinkedApp } from '../../dev/testing/renderLinkedApp';
import { pressButton } from '../../dev/testing/userActions';

const NOW = '2027-01-09T09:00:00.000Z';
const step = createStepRecord();
const drive = createDriveRecord(step, { startedAt: NOW });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

describe('a deletion on another phone', () => {
  it.each([
    ['the step', /Next drive/, step, 'This step was deleted'],
    ['Drive mode', 'Start step', step, 'This step was deleted'],
    ['the reflection', /Add how your last drive felt/, drive, 'This drive was deleted'],
  ])('replaces %s with a notice', async (description, buttonName, record, expectedTitle) => {
    const { applyRemoteEdit } = await renderLinkedApp([step, drive]);
    await pressButton(buttonName);

    await applyRemoteEdit({ ...record, deleted: true });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('still leads to Reflection when it removes the step being driven', async () => {
    const { services, applyRemoteEdit } = await renderLinkedApp([step]);
    await startDrive();
    await applyRemoteEdit({ ...step, deleted: true });

    await parkCar(services);

    expect(screen.getByRole('heading', { name: 'You’re parked.' })).toBeVisible();
  });
});
