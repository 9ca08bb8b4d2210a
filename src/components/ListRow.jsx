import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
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
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText weight="bold" color={color} className="shrink">
            {label}
          </AppText>
          {value ? (
            <AppText color="muted" className="shrink">
              {value}
            </AppText>
          ) : null}
        </View>
        {description ? (
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon icon={faChevronRight} size={14} color="muted" />}
    </Container>
  );
};

export default ListRow;
