import { View } from 'react-native';
import Icon from './Icon';

const SIZES = {
  small: { className: 'h-11 w-11', iconSize: 18 },
  large: { className: 'h-20 w-20', iconSize: 32 },
};

const IconBadge = ({ icon, size = 'small' }) => (
  <View
    className={`items-center justify-center rounded-full bg-tint ${SIZES[size].className}`}
  >
    <Icon icon={icon} size={SIZES[size].iconSize} color="primary" />
  </View>
);

export default IconBadge;
