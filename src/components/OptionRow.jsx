import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import Icon from './Icon';
import RowText from './RowText';
import Touchable from './Touchable';

/** A card-sized choice. @param role `radio` (default) or `checkbox`. */
const OptionRow = ({
  label,
  description,
  selected,
  role = 'radio',
  ...touchableProps
}) => (
  <Touchable
    role={role}
    aria-checked={selected}
    className={`min-h-[54px] flex-row items-center gap-3 rounded-field border-2 bg-card px-4 py-3 ${selected ? 'border-primary' : 'border-card'}`}
    {...touchableProps}
  >
    <View
      className={`h-6 w-6 items-center justify-center border-2 ${role === 'radio' ? 'rounded-full' : 'rounded-sm'} ${selected ? 'border-primary bg-primary' : 'border-muted bg-card'}`}
    >
      {selected && <Icon icon={faCheck} size={12} color="onPrimary" />}
    </View>
    <RowText label={label} description={description} />
  </Touchable>
);

export default OptionRow;
