import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

const CardFootnote = ({ icon, text, color = 'primary', testID }) => (
  <View className="flex-row items-center gap-2.5 border-t border-line pt-3">
    <Icon icon={icon} size={15} color={color} />
    <AppText weight="medium" className="flex-1" testID={testID}>
      {text}
    </AppText>
  </View>
);

export default CardFootnote;
