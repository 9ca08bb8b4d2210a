import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useHardwareBack } from '../../../components/useHardwareBack';

/** Android's back button does the same as the exit button. */
const SosHeader = ({ title, exitLabel, onExit, exitTestID }) => {
  useHardwareBack(onExit);
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-1">
      <AppText variant="heading" role="heading" className="flex-1">
        {title}
      </AppText>
      <Button
        label={exitLabel}
        variant="secondary"
        size="small"
        onPress={onExit}
        testID={exitTestID}
      />
    </View>
  );
};

export default SosHeader;
