import { View } from 'react-native';
import RowText from './RowText';
import Touchable from './Touchable';

/** The whole row is the switch, because the platform switch is under 44 points high. */
const SwitchRow = ({ label, description, value, onChange, testID }) => (
  <Touchable
    role="switch"
    aria-checked={value}
    className="min-h-[54px] flex-row items-center gap-3 py-2"
    onPress={() => onChange(!value)}
    testID={testID}
  >
    <RowText label={label} description={description} />
    <View
      className={`h-8 w-[52px] justify-center rounded-full border-2 px-0.5 ${value ? 'items-end border-primary bg-primary' : 'items-start border-muted bg-soft'}`}
    >
      <View
        className={`rounded-full ${value ? 'h-6 w-6 bg-onPrimary' : 'ml-1 h-4 w-4 bg-muted'}`}
      />
    </View>
  </Touchable>
);

export default SwitchRow;
