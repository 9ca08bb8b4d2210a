import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/** With `onPress`, the text is a button and `actionLabel` says what it does. */
const Banner = ({
  message,
  actionLabel,
  onPress,
  onDismiss,
  className = '',
  testID,
}) => {
  const { t } = useTranslation();
  useAnnouncement(message);
  const TextContainer = onPress ? Touchable : View;
  return (
    <View
      className={`flex-row items-center gap-3 rounded-field bg-warmTint pl-4 ${onDismiss ? 'pr-1' : 'pr-4'} ${className}`}
      testID={testID}
    >
      <Icon icon={faCircleInfo} color="warm" />
      <TextContainer className="flex-1 gap-1 py-3" onPress={onPress}>
        <AppText variant="small" weight="medium" role="alert">
          {message}
        </AppText>
        {actionLabel ? (
          <AppText variant="small" weight="bold" color="warm">
            {actionLabel}
          </AppText>
        ) : null}
      </TextContainer>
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
