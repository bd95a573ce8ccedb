export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = {
  input: 10,
  button: 12,
  card: 14,
  sheet: 20,
  pill: 999,
} as const;

export const TOUCH_TARGET = 44;
/** Forms and lists stay this narrow on a tablet or desktop. */
export const READABLE_WIDTH = 640;
