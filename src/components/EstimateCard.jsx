import { View } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import EstimateBadge from './EstimateBadge';
import SplitRow from './SplitRow';

/** A computed amount with its lead-in and the "Estimate" badge. */
const EstimateCard = ({ label, value, children, testID }) => (
  <Card tone="tint" className="gap-2">
    <SplitRow>
      <View className="shrink">
        <AppText>{label}</AppText>
        <AppText variant="heading" testID={testID}>
          {value}
        </AppText>
      </View>
      <EstimateBadge className="bg-card" />
    </SplitRow>
    {children}
  </Card>
);

export default EstimateCard;
