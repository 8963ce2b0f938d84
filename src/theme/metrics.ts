export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { poster: 10, field: 14, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { screenMargin: 20, touchTarget: 44, button: 52 } as const;

export const durationsMs = { short: 150, medium: 250, long: 400 } as const;
