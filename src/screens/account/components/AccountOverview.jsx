import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { useSyncStatus } from '../../../context/useSyncStatus';
import { getAppPhase } from '../../../queries/appPhase';
import SyncScope from './SyncScope';
import SyncStatusCard from './SyncStatusCard';

const AccountOverview = () => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const navigation = useNavigation();
  const { account, status } = useSyncStatus();
  const phase = useQuery(getAppPhase);
  const [isSigningOut, setIsSigningOut] = useState(false);

  const signOutDialog = isSigningOut && {
    title: t('account.signOutTitle'),
    body: t('account.signOutBody'),
    confirmLabel: t('account.signOut'),
    confirmVariant: 'primary',
    onConfirm: () => actions.signOut(),
    onCancel: () => setIsSigningOut(false),
  };

  return (
    <Screen title={t('account.title')} dialog={signOutDialog}>
      {phase === 'setup' && status === 'idle' && (
        <Card tone="tint" title={t('account.noPlan.title')}>
          <AppText color="muted">{t('account.noPlan.body')}</AppText>
          <Button
            label={t('account.noPlan.continue')}
            size="small"
            onPress={() => navigation.popToTop()}
            testID="continue-setup"
          />
        </Card>
      )}
      <SyncStatusCard />
      <RowGroup>
        <ListRow
          icon={faUser}
          label={t('account.signedInAs')}
          description={account?.address}
        />
        <ListRow
          icon={faRightFromBracket}
          label={t('account.signOut')}
          onPress={() => setIsSigningOut(true)}
          testID="sign-out"
        />
        <ListRow
          icon={faTrashCan}
          label={t('account.delete.title')}
          color="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
          testID="open-delete-account"
        />
      </RowGroup>
      <SyncScope />
    </Screen>
  );
};

export default AccountOverview;
