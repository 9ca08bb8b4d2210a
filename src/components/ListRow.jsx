import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import Icon from './Icon';
import RowText from './RowText';
import Touchable from './Touchable';

/** A row in a `RowGroup`. With `onPress` it is a button with a chevron. */
const ListRow = ({
  icon,
  label,
  description,
  value,
  color = 'text',
  onPress,
  testID,
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      className="min-h-[54px] flex-row items-center gap-3 py-2"
      onPress={onPress}
      testID={testID}
    >
      {icon && (
        <Icon icon={icon} color={color === 'text' ? 'primary' : color} />
      )}
      <RowText
        label={label}
        value={value}
        description={description}
        color={color}
      />
      {onPress && <Icon icon={faChevronRight} size={14} color="muted" />}
    </Container>
  );
};

export default ListRow;
