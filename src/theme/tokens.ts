export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { chip: 8, control: 12, card: 16, dialog: 24 };

export const BUTTON_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.4;
export const PRESSED_OPACITY = 0.6;
