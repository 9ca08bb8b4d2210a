import { View } from 'react-native';
import AppText from './AppText';

const ChipGroup = ({ label, children }) => (
  <View className="gap-2">
    {label ? (
      <AppText weight="medium" role="heading">
        {label}
      </AppText>
    ) : null}
    <View className="flex-row flex-wrap gap-2">{children}</View>
  </View>
);

export default ChipGroup;
