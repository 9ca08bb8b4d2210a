import { Text } from 'react-native-svg';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

const ChartLabel = ({ text, isStrong = false, ...position }) => {
  const { colors } = useTheme();
  return (
    <Text
      fontFamily={isStrong ? FONT_FAMILIES.bold : FONT_FAMILIES.regular}
      fontSize={TEXT_VARIANTS.gridLabel.fontSize}
      fill={isStrong ? colors.text : colors.muted}
      {...position}
    >
      {text}
    </Text>
  );
};

export default ChartLabel;
