import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useLayoutWidth } from '../useLayoutWidth';

/**
 * An SVG canvas as wide as its parent.
 * @param label The chart as a sentence, for screen readers.
 * @param renderChart Receives the width.
 * @param onPress Receives the x position and the width.
 */
const ChartFrame = ({ label, height, renderChart, onPress, testID }) => {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => Boolean(onPress)}
      onResponderRelease={({ nativeEvent }) =>
        onPress(nativeEvent.locationX, width)
      }
      testID={testID}
    >
      <View className="pointer-events-none">
        {width > 0 && (
          <Svg width={width} height={height}>
            {renderChart(width)}
          </Svg>
        )}
      </View>
    </View>
  );
};

export default ChartFrame;
