/** The design tokens. They feed NativeWind (tailwind.config.js) and the SVG charts (`useTheme`). */
export const COLORS = {
  light: {
    page: '#FAF8F4',
    card: '#FFFFFF',
    soft: '#F0F1EE',
    line: '#DFE3DE',
    text: '#14201B',
    muted: '#55635C',
    primary: '#1E6B4E',
    onPrimary: '#FFFFFF',
    tint: '#E2F2E9',
    warm: '#8A4B08',
    warmTint: '#FDF0DC',
    danger: '#B3261E',
    backdrop: '#14201B80',
    shadow: '#14201B24',
  },
  dark: {
    page: '#0F1720',
    card: '#1B2632',
    soft: '#263341',
    line: '#33424F',
    text: '#EEF3F1',
    muted: '#A3B2B0',
    primary: '#5CC79A',
    onPrimary: '#07241A',
    tint: '#15332A',
    warm: '#F2B866',
    warmTint: '#3A2C14',
    danger: '#F2B8B5',
    backdrop: '#000000A6',
    shadow: '#00000052',
  },
};

/** Keys are `AppText` weights; values are PostScript names, equal to the file names in assets/fonts. */
export const FONT_FAMILIES = {
  regular: 'RedditSans-Regular',
  medium: 'RedditSans-Medium',
  bold: 'RedditSans-Bold',
  black: 'RedditSans-Black',
};

/** `maxScale` caps the system text size. Large type grows less, as it does in both platforms' own type ramps. */
export const TEXT_VARIANTS = {
  figure: { fontSize: 44, lineHeight: 52, weight: 'black', maxScale: 1.2 },
  title: { fontSize: 26, lineHeight: 32, weight: 'bold', maxScale: 1.4 },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 1.8 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  small: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  button: { fontSize: 16, lineHeight: 21, weight: 'bold', maxScale: 1.5 },
  // No line height: on iOS it shifts the text of a single-line input.
  input: { fontSize: 18, weight: 'bold', maxScale: 1.8 },
  // For text in a fixed grid: the tab bar, the week strip, calendars and chart axes.
  gridValue: { fontSize: 15, lineHeight: 20, weight: 'bold', maxScale: 1.2 },
  gridLabel: { fontSize: 12, lineHeight: 16, weight: 'medium', maxScale: 1.1 },
};
