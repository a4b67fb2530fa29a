export const practiceScreens = [];
