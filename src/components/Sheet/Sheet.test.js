import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { pressButton, typeText } from '../../../dev/testing/userActions';
import { Button } from '../Button';
import { ConfirmSheet } from './ConfirmSheet';
import { PromptSheet } from './PromptSheet';
import { Sheet } from './Sheet';

jest.useFakeTimers();

function SheetOpener({ component: SheetComponent, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button testID="opener" label="Open" onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <SheetComponent title="Title" onClose={() => setIsOpen(false)} {...sheetProps} />
      ) : null}
    </>
  );
}

async function openSheet(component, sheetProps) {
  const result = await renderComponent(<SheetOpener component={component} {...sheetProps} />);
  await pressButton('Open');
  return result;
}

describe('Sheet', () => {
  it('hides the screen beneath it from screen readers', async () => {
    await openSheet(Sheet);

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('moves focus to its title', async () => {
    const { services } = await openSheet(Sheet);

    expect(services.accessibility.focusedViews.at(-1).props.children).toBe('Title');
  });

  it('dismisses an open keyboard, which would cover it', async () => {
    await renderComponent(<SheetOpener component={Sheet} />);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Open');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('closes on the escape gesture, through a view that is not flattened', async () => {
    await openSheet(Sheet);
    const dialog = screen.getByLabelText('Title');
    expect(dialog).toHaveProp('collapsable', false);

    await fireEventAsync(dialog, 'accessibilityEscape');

    expect(screen.queryByText('Title')).toBeNull();
  });

  it('returns focus to the control that opened it', async () => {
    const { services } = await openSheet(Sheet);

    await pressButton('Dismiss');

    expect(services.accessibility.focusedViews.at(-1).props.testID).toBe('opener');
  });
});

describe('ConfirmSheet', () => {
  it('stays open with a hint when onConfirm rejects', async () => {
    const onConfirm = jest.fn().mockRejectedValue(new Error('disk full'));
    await openSheet(ConfirmSheet, { confirmLabel: 'Delete', onConfirm });

    await pressButton('Delete');

    expect(screen.getByText(/That didn’t save/)).toBeVisible();
  });

  it('ignores a second press while onConfirm is pending', async () => {
    const onConfirm = jest.fn(() => new Promise(() => {}));
    await openSheet(ConfirmSheet, { confirmLabel: 'Delete', onConfirm });

    await pressButton('Delete');
    await pressButton('Delete');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });
});

describe('PromptSheet', () => {
  const fieldProps = { label: 'Name', maxLength: 10, emptyHint: 'Add a name.' };

  it('saves the normalised text', async () => {
    const onSave = jest.fn();
    await openSheet(PromptSheet, { ...fieldProps, onSave });

    await typeText('Name', '  To   work ');
    await pressButton('Save');

    expect(onSave).toHaveBeenCalledWith('To work');
  });

  it.each([' ', 'a'.repeat(11)])('does not save %j', async text => {
    const onSave = jest.fn();
    await openSheet(PromptSheet, { ...fieldProps, onSave });

    await typeText('Name', text);
    await pressButton('Save');

    expect(onSave).not.toHaveBeenCalled();
  });

  it('keeps typed text when the discard is declined', async () => {
    await openSheet(PromptSheet, fieldProps);
    await typeText('Name', 'To work');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('To work');
  });
});
