import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createDriveRecord, createStepRecord } from '../../../dev/sampleData/practiceRecords';
import { readStoredState } from '../../../dev/testing/readStoredState';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton, pressControl, typeText } from '../../../dev/testing/userActions';
import { selectDriveSessions, selectSteps } from '../../store/selectors';

const TITLE_LABEL = 'What will you do?';

beforeEach(() => {
  jest.useFakeTimers();
});

async function openLadder(options) {
  const { services } = await renderOnboardedApp(options);
  await openTab('Practice');
  return services;
}

async function readSteps(services) {
  return selectSteps(await readStoredState(services));
}

describe('suggestions', () => {
  it('writes a step only on a tap', async () => {
    const services = await openLadder();
    expect(await readSteps(services)).toEqual([]);

    await pressButton('Add: Look at a bridge, parked');
    expect(await readSteps(services)).toMatchObject([
      { title: 'Look at a bridge, parked', level: 1, isStationary: true },
    ]);
  });

  it('uses the region’s road words', async () => {
    const services = createFakeServices();
    services.locale.setRegion('GB');

    await openLadder({ services, profile: { situations: ['parking'] } });

    expect(screen.getByText('Pull into a space in an empty car park')).toBeVisible();
  });
});

describe('the editor', () => {
  async function submitTitle(title) {
    const services = await openLadder();
    await pressButton('Add a step');
    await typeText(TITLE_LABEL, title);
    await pressButton('Save');
    return services;
  }

  it.each([
    ['a blank title', '  ', 'Add a few words to save this step.'],
    ['a title of 61 characters', 'a'.repeat(61), 'Shorten this by one character to save it.'],
  ])('refuses %s', async (description, title, expectedHint) => {
    const services = await submitTitle(title);

    expect(screen.getByText(expectedHint)).toBeVisible();
    expect(await readSteps(services)).toEqual([]);
  });

  it('stores a title of 60 code points with emoji, accents and quotes', async () => {
    const title = '🌉é“’"'.repeat(12);

    const services = await submitTitle(` ${title} `);

    expect(await readSteps(services)).toMatchObject([{ title }]);
  });

  it('keeps translation syntax in a title as text', async () => {
    await submitTitle('$t(common:actions.save) {{level}}');

    expect(
      screen.getByLabelText('$t(common:actions.save) {{level}}, level 1, Planned · Bridges'),
    ).toBeVisible();
  });

  it('changes the situation and level of a step', async () => {
    const services = await openLadder({ records: [createStepRecord()] });

    await pressButton('Edit step');
    await pressControl('radio', 'Night');
    await pressControl('radio', 'Level 7');
    await pressButton('Save');

    expect(await readSteps(services)).toMatchObject([{ situation: 'night', level: 7 }]);
  });
});

describe('reordering', () => {
  async function startReordering() {
    const services = await openLadder({
      records: [
        createStepRecord({ title: 'A', level: 1, order: 0 }),
        createStepRecord({ title: 'B', level: 1, order: 1 }),
        createStepRecord({ title: 'C', level: 4 }),
      ],
    });
    await pressButton('Reorder steps');
    return services;
  }

  async function readPositions(services) {
    return (await readSteps(services)).map(({ title, level }) => `${title}${level}`);
  }

  it('moves a step within its level at once', async () => {
    const services = await startReordering();

    await pressButton('Move up: B');

    expect(await readPositions(services)).toEqual(['B1', 'A1', 'C4']);
  });

  it('changes a level only after a confirmation', async () => {
    const services = await startReordering();

    await pressButton('Move down: B');
    expect(await readPositions(services)).toEqual(['A1', 'B1', 'C4']);

    await pressButton('Move to level 4');
    expect(await readPositions(services)).toEqual(['A1', 'C4', 'B4']);
  });
});

describe('deleting', () => {
  async function requestDeletion() {
    const step = createStepRecord();
    const drive = createDriveRecord(step, { comfort: 3, outcome: 'repeat' });
    const services = await openLadder({ records: [step, drive] });
    await pressButton(/^Cross short bridge/);
    await pressButton('Delete step');
    return services;
  }

  it('keeps the step on Cancel', async () => {
    const services = await requestDeletion();

    await pressButton('Cancel');

    expect(await readSteps(services)).toHaveLength(1);
  });

  it('keeps the reflections, and the way to Progress', async () => {
    const services = await requestDeletion();

    await pressButton('Delete step');

    expect(screen.getByText(/Your ladder is empty/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Progress' })).toBeVisible();
    expect(selectDriveSessions(await readStoredState(services))).toMatchObject([
      { stepTitle: 'Cross short bridge' },
    ]);
  });
});
