export const imageSetTabs = {};

export const imageSetScreens = {};
