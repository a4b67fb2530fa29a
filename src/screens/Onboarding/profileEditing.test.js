import { screen } from '@testing-library/react-native';
import { renderLinkedApp } from '../../../dev/testing/renderLinkedApp';
import { openTab, pressButton } from '../../../dev/testing/userActions';
import { PROFILE_ID } from '../../data/recordTypes';

jest.useFakeTimers();

it.each([
  [/situations/i, { situations: ['rain'] }, 'Rain'],
  [/goals/i, { goals: ['Drive to work'] }, 'Drive to work'],
])(
  'keeps a remote edit when the untouched %s form is saved',
  async (rowName, data, expectedText) => {
    const { applyRemoteEdit } = await renderLinkedApp();
    await openTab('Settings');
    await pressButton(rowName);
    await applyRemoteEdit({ type: 'profile', id: PROFILE_ID, data });

    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);
