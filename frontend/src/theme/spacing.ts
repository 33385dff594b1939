export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, huge: 48 } as const;
export const radius = { badge: 4, inner: 12, card: 24, sheet: 32, full: 999 } as const;

export const TOUCH_TARGET = 48;
export const COLUMN_WIDTH = 640;
export const DESK_MIN_WIDTH = 900;
