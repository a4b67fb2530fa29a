export function createFakeAccessibility() {
  const announcements = [];
  const focusedViews = [];

  return {
    announceMessage(message) {
      announcements.push(message);
    },
    focusView(view) {
      focusedViews.push(view);
    },

    announcements,
    focusedViews,
  };
}
