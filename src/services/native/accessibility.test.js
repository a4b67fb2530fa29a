import { AccessibilityInfo } from 'react-native';

import { createAccessibilityService } from './accessibility';

const accessibility = createAccessibilityService();

it('queues an announcement after the current speech', () => {
  accessibility.announceMessage('Step saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Step saved', {
    queue: true,
  });
});

it('sends a focus event to view', () => {
  const view = { id: 'title' };

  accessibility.focusView(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
