import InAppReview from 'react-native-in-app-review';

async function requestReview() {
  await InAppReview.RequestInAppReview();
}

/** @returns {import('../types').ReviewService} */
export function createReviewService() {
  return { requestReview };
}
