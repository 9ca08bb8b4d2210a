import { vars } from 'nativewind';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { COLORS } from '../../constants/tokens';
import RecoveryFrame from './components/RecoveryFrame';

/** Shown when the store cannot be opened. The theme setting is in the store, so it follows the phone. */
const StartupFailure = ({ error, isRepeated, splashScreen, onRetry }) => {
  const { t } = useTranslation();
  const isDark = useColorScheme() === 'dark';
  const colorVariables = Object.entries(
    isDark ? COLORS.dark : COLORS.light,
  ).map(([name, color]) => [`--color-${name}`, color]);
  return (
    <View className="flex-1" style={vars(Object.fromEntries(colorVariables))}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <RecoveryFrame
        title={t('recovery.startup.title', { context: error.name })}
        body={t('recovery.startup.body', { context: error.name })}
        footer={
          <Button
            label={t('common.tryAgain')}
            onPress={onRetry}
            testID="startup-retry"
          />
        }
        splashScreen={splashScreen}
        testID="startup-failure"
      >
        {isRepeated && (
          <AppText
            role="alert"
            weight="medium"
            color="warm"
            className="text-center"
            testID="startup-repeated"
          >
            {t('recovery.startup.repeated')}
          </AppText>
        )}
      </RecoveryFrame>
    </View>
  );
};

export default StartupFailure;
