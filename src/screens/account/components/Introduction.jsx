import { View } from 'react-native';
import AppText from '../../../components/AppText';

const Introduction = ({ title, body }) => (
  <View className="gap-1 py-3">
    <AppText variant="title" role="heading" className="text-center">
      {title}
    </AppText>
    <AppText color="muted" className="text-center">
      {body}
    </AppText>
  </View>
);

export default Introduction;
