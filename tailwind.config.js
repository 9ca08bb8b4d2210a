const {
  COLORS,
  FONT_FAMILIES,
  TEXT_VARIANTS,
} = require('./src/constants/tokens');

const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24,
  28, 32, 36, 40, 48, 56, 64,
];

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

module.exports = {
  content: ['./App.jsx', './src/**/*.{js,jsx}', '!./src/**/*.test.*'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeProvider sets these variables.
    colors: {
      transparent: 'transparent',
      ...mapValues(COLORS.light, (_, name) => `var(--color-${name})`),
    },
    fontFamily: mapValues(FONT_FAMILIES, family => [family]),
    // Each weight is its own font family; a numeric weight makes Android use the system font.
    fontWeight: {},
    fontSize: mapValues(TEXT_VARIANTS, ({ fontSize, lineHeight }) => [
      `${fontSize}px`,
      lineHeight ? { lineHeight: `${lineHeight}px` } : {},
    ]),
    spacing: {
      px: '1px',
      ...Object.fromEntries(SPACING_STEPS.map(step => [step, `${step * 4}px`])),
    },
    borderRadius: {
      none: '0px',
      sm: '6px',
      field: '16px',
      card: '20px',
      sheet: '28px',
      full: '9999px',
    },
  },
};
