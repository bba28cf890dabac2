export const lessonTabs = {};

export const lessonScreens = {};
