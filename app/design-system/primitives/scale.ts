export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, tile: 16, card: 24, panel: 28, full: 999 } as const;

export const sizes = { touchTarget: 48, button: 56, listRow: 72, tabBar: 68 } as const;

/** Milliseconds. */
export const durations = { press: 120, reveal: 240, sheetEnter: 300, sheetExit: 200 } as const;
