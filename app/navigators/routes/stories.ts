export const storyTabs = {};

export const storyScreens = {};
