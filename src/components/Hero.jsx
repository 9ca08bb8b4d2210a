import { View } from 'react-native';
import BrandMark from './BrandMark';
import CenteredHeading from './CenteredHeading';

/** A centered picture, title and line that fill a screen. */
const Hero = ({ picture = <BrandMark />, title, body, children }) => (
  <View className="grow justify-center gap-6 py-6">
    <View className="items-center gap-3 px-2">
      <View className="pb-3">{picture}</View>
      <CenteredHeading title={title} body={body} />
    </View>
    {children}
  </View>
);

export default Hero;
