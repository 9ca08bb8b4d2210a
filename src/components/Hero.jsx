import { View } from 'react-native';
import AppText from './AppText';
import BrandMark from './BrandMark';

/** A centered picture, title and line that fill a screen. */
const Hero = ({ picture = <BrandMark />, title, body, children }) => (
  <View className="grow justify-center gap-6 py-6">
    <View className="items-center gap-3 px-2">
      <View className="pb-3">{picture}</View>
      <AppText variant="title" role="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {body}
      </AppText>
    </View>
    {children}
  </View>
);

export default Hero;
