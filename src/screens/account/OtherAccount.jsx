import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ExportCard from '../../components/ExportCard';
import Screen from '../../components/Screen';
import Introduction from './components/Introduction';

/** @param route.params `{ address, ownerAddress }` */
const OtherAccount = ({ navigation, route }) => {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => navigation.goBack()}
          testID="other-account-cancel"
        />
      }
    >
      <Introduction
        title={t('account.other.title')}
        body={t('account.other.body', route.params)}
      />
      <ExportCard title={t('data.delete.exportFirst')} />
      <Button
        label={t('data.delete.title')}
        variant="danger"
        size="small"
        onPress={() => navigation.navigate('DeleteDataBeforeSignIn')}
        testID="other-account-erase"
      />
    </Screen>
  );
};

export default OtherAccount;
