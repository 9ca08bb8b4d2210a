import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

/** The supportive line of a day over its ceiling. It stays whichever next step shows. */
const OverMessage = ({ context }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 border-t border-line pt-3">
      <Icon icon={faHeart} size={15} color="warm" />
      <AppText weight="medium" className="flex-1" testID="over-message">
        {t('today.overMessage', { context })}
      </AppText>
    </View>
  );
};

export default OverMessage;
