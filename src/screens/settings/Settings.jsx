import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import AccountRow from '../account/AccountRow';

const Settings = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} testID="settings">
      <RowGroup>
        <AccountRow />
        <ListRow
          icon={faStar}
          label={t('settings.plus')}
          onPress={() => navigation.navigate('Paywall')}
          testID="open-paywall"
        />
      </RowGroup>
    </Screen>
  );
};

export default Settings;
