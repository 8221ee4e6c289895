import { DARK_COLORS, LIGHT_COLORS, getChildPalette } from '../constants/colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radii = { value: 10, tile: 14, card: 20, sheet: 28, pill: 999 };
export const shadows = {
  action: '0 6px 16px rgba(162, 53, 134, 0.3)',
  snackbar: '0 8px 24px rgba(43, 33, 41, 0.25)',
};

export const MIN_TOUCH_TARGET = 44;
/** Font scale limit for text in fixed geometry: the month grid, tabs and date tiles. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const lightTheme = {
  isDark: false,
  colors: LIGHT_COLORS,
  inverseColors: DARK_COLORS,
  raisedSurface: {
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: '0 2px 10px rgba(74, 29, 63, 0.07)',
  },
  getChildColors: (color) => getChildPalette(color).light,
};

export const darkTheme = {
  isDark: true,
  colors: DARK_COLORS,
  inverseColors: LIGHT_COLORS,
  raisedSurface: {
    backgroundColor: DARK_COLORS.surface,
    boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.07)',
  },
  getChildColors: (color) => getChildPalette(color).dark,
};
