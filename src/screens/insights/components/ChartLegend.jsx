import { View } from 'react-native';
import AppText from '../../../components/AppText';

const LegendItem = ({ label, markClassName }) => (
  <View className="flex-row items-center gap-1.5">
    <View className={`h-3 w-3 rounded-full border-2 ${markClassName}`} />
    <AppText variant="small" color="muted">
      {label}
    </AppText>
  </View>
);

/** The two series of a chart differ in fill as well as in color. */
const ChartLegend = ({ filledLabel, outlinedLabel }) => (
  <View className="flex-row flex-wrap gap-x-4">
    <LegendItem label={filledLabel} markClassName="border-primary bg-primary" />
    <LegendItem label={outlinedLabel} markClassName="border-muted bg-card" />
  </View>
);

export default ChartLegend;
