import { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../context/useClock';
import { createBarsPath, createOverMarksPath } from './staircaseGeometry';

/** One bar per day overview, with a triangle above those over the ceiling. */
const StickBars = ({ scale, days }) => {
  const { colors } = useTheme();
  const today = useToday();
  const bars = days
    .map((day, dayIndex) => ({ ...day, dayIndex }))
    .filter(bar => bar.stickCount > 0);
  const overBars = bars.filter(bar => bar.isOver);
  const withinBars = bars.filter(bar => !bar.isOver);
  return (
    <>
      <Path
        d={createBarsPath(
          withinBars.filter(bar => bar.day !== today),
          scale,
        )}
        fill={colors.primary}
        opacity={0.45}
      />
      <Path
        d={createBarsPath(
          withinBars.filter(bar => bar.day === today),
          scale,
        )}
        fill={colors.primary}
      />
      <Path
        d={createBarsPath(overBars, scale)}
        fill={colors.warm}
        opacity={0.55}
      />
      <Path d={createOverMarksPath(overBars, scale)} fill={colors.warm} />
    </>
  );
};

export default StickBars;
