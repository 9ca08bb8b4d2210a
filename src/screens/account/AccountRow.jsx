import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useSyncStatus } from '../../context/useSyncStatus';

const AccountRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useSyncStatus();
  return (
    <ListRow
      icon={faCloud}
      label={t('account.title')}
      description={t(`account.status.${status}`)}
      onPress={() => navigation.navigate('Account')}
      testID="open-account"
    />
  );
};

export default AccountRow;
