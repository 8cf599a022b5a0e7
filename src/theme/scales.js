export const radius = { icon: 10, input: 14, tile: 16, card: 20, hero: 28, sheet: 28, pill: 999 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const size = { minTouchTarget: 48, button: 52, timerButton: 60, tabActionButton: 56 };
