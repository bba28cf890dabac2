export const practiceScreens = {};
