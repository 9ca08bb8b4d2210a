import { Text } from 'react-native';
import { TEXT_VARIANTS } from '../constants/tokens';

// Tailwind finds class names by scanning the source, so they are written out in full.
const VARIANT_CLASSES = {
  figure: 'text-figure',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  small: 'text-small',
  button: 'text-button',
  gridValue: 'text-gridValue',
  gridLabel: 'text-gridLabel',
};
const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  bold: 'font-bold',
  black: 'font-black',
};
const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  warm: 'text-warm',
  danger: 'text-danger',
  page: 'text-page',
  tint: 'text-tint',
};

/** All text in the app. Set size, weight and color by prop; `className` is for layout. */
const AppText = ({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  className = '',
  ...textProps
}) => (
  <Text
    className={`${VARIANT_CLASSES[variant]} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`}
    maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
    {...textProps}
  />
);

export default AppText;
