import { View } from 'react-native';
import AppText from './AppText';

/** The text of a list, option or switch row. `value` wraps under `label` when both do not fit. */
const RowText = ({ label, value, description, color }) => (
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
);

export default RowText;
