import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import { useAnnouncement } from './useAnnouncement';

const Banner = ({ message, onDismiss, className = '', testID }) => {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <View
      className={`flex-row items-center gap-3 rounded-field bg-warmTint pl-4 ${onDismiss ? 'pr-1' : 'pr-4'} ${className}`}
      testID={testID}
    >
      <Icon icon={faCircleInfo} color="warm" />
      <AppText
        variant="small"
        weight="medium"
        role="alert"
        className="flex-1 py-3"
      >
        {message}
      </AppText>
      {onDismiss && (
        <IconButton
          icon={faXmark}
          label={t('common.close')}
          className="bg-warmTint"
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

export default Banner;
