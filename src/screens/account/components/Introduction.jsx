import { View } from 'react-native';
import CenteredHeading from '../../../components/CenteredHeading';

const Introduction = ({ title, body }) => (
  <View className="gap-1 py-3">
    <CenteredHeading title={title} body={body} />
  </View>
);

export default Introduction;
