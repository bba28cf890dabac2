/** Shown while nobody is signed in. */
export const signedOutScreens = {};

/** Shown while the account has no child selected. */
export const setupScreens = {};

export const accountTabs = {};

export const accountScreens = {};
