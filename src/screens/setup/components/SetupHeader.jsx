import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import ProgressBar from '../../../components/ProgressBar';
import { useAnnouncement } from '../../../components/useAnnouncement';

const SetupHeader = ({ stepNumber, stepCount, onBack }) => {
  const { t } = useTranslation();
  const progressLabel = t('setup.progressLabel', { stepNumber, stepCount });
  useAnnouncement(progressLabel);
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 pb-2 pt-1">
      {onBack && (
        <IconButton
          icon={faChevronLeft}
          label={t('common.back')}
          onPress={onBack}
          testID="setup-back"
        />
      )}
      <View className="flex-1">
        <ProgressBar
          percent={(stepNumber * 100) / stepCount}
          label={progressLabel}
          height={8}
          trackColor="line"
        />
      </View>
      <AppText color="muted" testID="setup-step">
        {t('setup.progress', { stepNumber, stepCount })}
      </AppText>
    </View>
  );
};

export default SetupHeader;
