export const LIGHT_COLORS = {
  background: '#F7F5F7',
  headerTint: '#FBE7F3',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F0F4',
  text: '#2B2129',
  textSecondary: '#6A5F69',
  textDisabled: '#C2B9C1',
  divider: '#EBE5EA',
  outline: '#8D838C',
  primary: '#A23586',
  onPrimary: '#FFFFFF',
  primaryTint: '#FAE9F4',
  gradientStart: '#A23586',
  gradientEnd: '#CE3A82',
  onGradient: '#FFFFFF',
  sunday: '#C62F3A',
  saturday: '#2461C2',
  success: '#1B7449',
  successTint: '#E3F5EA',
  warning: '#775400',
  warningTint: '#FFF6D5',
  warningOutline: '#B08100',
  error: '#BE2833',
  errorTint: '#FDEBEC',
  inverseSurface: '#2B2129',
  onInverse: '#FFFFFF',
  scrim: 'rgba(31, 15, 28, 0.52)',
};

export const DARK_COLORS = {
  background: '#161116',
  headerTint: '#2E1829',
  surface: '#251E25',
  surfaceMuted: '#322A32',
  text: '#F6EFF4',
  textSecondary: '#BBAFB9',
  textDisabled: '#5E545D',
  divider: '#3A313A',
  outline: '#918591',
  primary: '#EDA0DC',
  onPrimary: '#3A0C2E',
  primaryTint: '#43263D',
  gradientStart: '#B33E95',
  gradientEnd: '#CE3A82',
  onGradient: '#FFFFFF',
  sunday: '#FF9095',
  saturday: '#8DB8FF',
  success: '#72D6A0',
  successTint: '#1D382B',
  warning: '#F6D370',
  warningTint: '#3A3015',
  warningOutline: '#C79E2E',
  error: '#FF9398',
  errorTint: '#452327',
  inverseSurface: '#F6EFF4',
  onInverse: '#2B2129',
  scrim: 'rgba(31, 15, 28, 0.52)',
};

export const CONFETTI_COLORS = ['#FFCB47', '#FBE7F3'];

/**
 * In assignment order. A child stores `light.base`. `base` is for dots, rings and checkboxes;
 * only `text` has enough contrast for text.
 */
const CHILD_PALETTES = [
  {
    name: 'cyan',
    light: { base: '#0894B8', tint: '#E2F4FA', text: '#06657F' },
    dark: { base: '#3FC6E8', tint: '#193742', text: '#86DCF3' },
  },
  {
    name: 'orange',
    light: { base: '#E06510', tint: '#FFEFE1', text: '#9E4303' },
    dark: { base: '#FF9240', tint: '#432B1B', text: '#FFB980' },
  },
  {
    name: 'green',
    light: { base: '#27924A', tint: '#E4F5E8', text: '#196B34' },
    dark: { base: '#4CC97A', tint: '#1D3826', text: '#8FE0AB' },
  },
  {
    name: 'pink',
    light: { base: '#EE5285', tint: '#FFEDF2', text: '#B01E52' },
    dark: { base: '#FA5C7E', tint: '#48222F', text: '#FFA6BC' },
  },
  {
    name: 'blue',
    light: { base: '#1E4BC2', tint: '#E7EDFD', text: '#1E45AD' },
    dark: { base: '#3F84F5', tint: '#1E2B4C', text: '#A3C2FF' },
  },
  {
    name: 'yellow',
    light: { base: '#AF8700', tint: '#FDF5D5', text: '#735800' },
    dark: { base: '#EBCF3E', tint: '#3A3417', text: '#F0E07E' },
  },
  {
    name: 'violet',
    light: { base: '#966FF0', tint: '#F2ECFF', text: '#6139BF' },
    dark: { base: '#A566F0', tint: '#34244B', text: '#D2B4FF' },
  },
  {
    name: 'brown',
    light: { base: '#7A4526', tint: '#F5EBE3', text: '#6E3D20' },
    dark: { base: '#A27452', tint: '#382A22', text: '#DDB89C' },
  },
];

export const NO_CHILD_PALETTE = {
  name: 'none',
  light: { base: '#85858D', tint: '#F0F0F2', text: '#5A5A62' },
  dark: { base: '#9A9AA3', tint: '#323036', text: '#C6C6CD' },
};

export const CHILD_COLORS = CHILD_PALETTES.map((palette) => palette.light.base);

/** Returns the palette of a stored child color, or grey when `color` is null or unknown. */
export function getChildPalette(color) {
  return CHILD_PALETTES.find((palette) => palette.light.base === color) ?? NO_CHILD_PALETTE;
}
