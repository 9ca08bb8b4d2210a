import { View } from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';

/** One choice among a few short `{ value, label }` options. Each has the testID `<testID>-<value>`. */
const SegmentedControl = ({ label, options, value, onChange, testID }) => (
  <View
    role="radiogroup"
    aria-label={label}
    className="flex-row rounded-sheet bg-soft"
  >
    {options.map(option => {
      const selected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={selected}
          className={`min-h-11 shrink grow items-center justify-center rounded-sheet border-[1.5px] px-1 ${selected ? 'border-primary bg-tint' : 'border-soft bg-soft'}`}
          onPress={() => onChange(option.value)}
          testID={`${testID}-${option.value}`}
        >
          <AppText
            variant="gridValue"
            weight="medium"
            color={selected ? 'primary' : 'text'}
            className="text-center"
          >
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

export default SegmentedControl;
