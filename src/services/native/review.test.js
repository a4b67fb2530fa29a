import { NativeModules } from 'react-native';

import { createReviewService } from './review';

jest.mock('react-native-in-app-review', () => {
  require('react-native').NativeModules.RNInAppReviewIOS = { requestReview: jest.fn() };
  return jest.requireActual('react-native-in-app-review');
});

const nativeModule = NativeModules.RNInAppReviewIOS;

it('requests the system prompt', async () => {
  await createReviewService().requestReview();

  expect(nativeModule.requestReview).toHaveBeenCalled();
});

it('rejects when the prompt cannot be shown', async () => {
  nativeModule.requestReview.mockRejectedValueOnce(new Error('No active scene'));

  await expect(createReviewService().requestReview()).rejects.toThrow('No active scene');
});
