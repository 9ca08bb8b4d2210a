import { View } from 'react-native';
import AppText from './AppText';

const TONE_CLASSES = {
  card: 'bg-card',
  tint: 'bg-tint',
  warm: 'bg-warmTint',
  soft: 'bg-soft',
};

/** @param tone `card` (default), `tint`, `warm` or `soft`. */
const Card = ({
  title,
  tone = 'card',
  className = 'gap-3',
  children,
  ...viewProps
}) => (
  <View
    className={`rounded-card p-4 ${TONE_CLASSES[tone]} ${className}`}
    {...viewProps}
  >
    {title ? (
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
    ) : null}
    {children}
  </View>
);

export default Card;
