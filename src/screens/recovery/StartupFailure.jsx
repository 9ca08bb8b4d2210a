import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { ThemeProvider } from '../../context/ThemeContext';
import RecoveryFrame from './components/RecoveryFrame';

/** Shown when the store cannot be opened. The theme setting is in the store, so it follows the phone. */
const StartupFailure = ({ error, isRepeated, splashScreen, onRetry }) => {
  const { t } = useTranslation();
  return (
    <ThemeProvider>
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
    </ThemeProvider>
  );
};

export default StartupFailure;
