import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import RestoreFileRow from '../../components/RestoreFileRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SignInRow from '../account/SignInRow';

const HaveRecords = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('setup.haveRecords.title')}>
      <AppText color="muted">{t('setup.haveRecords.body')}</AppText>
      <RowGroup>
        <RestoreFileRow />
        <SignInRow />
      </RowGroup>
      <AppText variant="small" color="muted">
        {t('setup.haveRecords.hint')}
      </AppText>
    </Screen>
  );
};

export default HaveRecords;
