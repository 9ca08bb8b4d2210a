import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ConfirmDialog from './ConfirmDialog';

export const MIN_EDGE_INSET = 12;

/** The keyboard avoidance, top safe area and dialog layer of `Screen` and `Sheet`. */
const ScreenFrame = ({ className, dialog, children, testID }) => {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top, MIN_EDGE_INSET),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View className={`flex-1 ${className}`} testID={testID}>
      {/* Android draws edge to edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1"
        aria-hidden={Boolean(dialog)}
      >
        <View className="flex-1" style={padding}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {dialog ? <ConfirmDialog {...dialog} /> : null}
    </View>
  );
};

export default ScreenFrame;
