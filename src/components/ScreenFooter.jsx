import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_EDGE_INSET } from './ScreenFrame';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The bottom safe area, with optional pinned controls above it. */
const ScreenFooter = ({ children }) => {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const paddingBottom = children
    ? Math.max(bottomInset, MIN_EDGE_INSET)
    : bottomInset;
  return (
    <View
      className={`gap-2 px-4 ${children ? 'pt-2' : 'pt-0'}`}
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
};

export default ScreenFooter;
