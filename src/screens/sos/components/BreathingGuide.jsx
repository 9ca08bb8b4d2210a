import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useServices } from '../../../context/ServicesContext';
import { getSosProgress } from '../../../rules/sos';

const MAX_DIAMETER = 280;
const WINDOW_HEIGHT_SHARE = 0.36;
const EXHALED_SCALE = 0.68;
const INHALED_SCALE = 0.92;

const BreathingGuide = ({ session, isInhaling }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const diameter = Math.min(
    MAX_DIAMETER,
    useWindowDimensions().height * WINDOW_HEIGHT_SHARE,
  );
  const scale = useSharedValue(EXHALED_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));
  const instruction = t(isInhaling ? 'sos.inhale' : 'sos.exhale');
  useAnnouncement(instruction);

  // Each half breath is timed from the clock, so the circle cannot drift from the words.
  useEffect(() => {
    if (!isMotionReduced) {
      const duration = getSosProgress(
        session,
        clock.getInstant(),
      ).breathRemainingMs;
      scale.value = withTiming(isInhaling ? INHALED_SCALE : EXHALED_SCALE, {
        duration,
        easing: Easing.inOut(Easing.sin),
      });
    }
  }, [isInhaling, isMotionReduced, scale, session, clock]);

  return (
    <View
      className="my-3 items-center justify-center self-center rounded-full bg-tint"
      style={{ width: diameter, height: diameter }}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, animatedStyle]}
        testID="breathing-circle"
      >
        <View className="flex-1 rounded-full bg-primary" />
      </Animated.View>
      <View style={{ width: diameter * EXHALED_SCALE }}>
        <AppText
          variant={diameter < MAX_DIAMETER ? 'button' : 'title'}
          color="onPrimary"
          className="text-center"
          testID="sos-breath"
        >
          {instruction}
        </AppText>
      </View>
    </View>
  );
};

export default memo(BreathingGuide);
