import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../context/ServicesContext';
import { formatAccountError } from './formatAccountError';

const DeleteAccount = ({ navigation }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const [step, setStep] = useState('ready');
  const [error, setError] = useState(null);
  useAnnouncement(step === 'deleted' && t('account.delete.done'));

  const deleteAccount = async () => {
    setStep('deleting');
    setError(null);
    const { value } = await actions.deleteAccount();
    setError(value?.error);
    setStep(value?.error ? 'ready' : 'deleted');
  };

  if (step === 'deleted') {
    return (
      <Screen
        title={t('account.delete.title')}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => navigation.popToTop()}
            testID="delete-account-done"
          />
        }
      >
        <EmptyState
          icon={faCheck}
          title={t('account.delete.done')}
          body={t('account.delete.doneBody')}
        />
      </Screen>
    );
  }

  const dialog = step === 'confirming' && {
    title: t('account.delete.confirmTitle'),
    body: t('account.delete.confirmBody'),
    confirmLabel: t('account.delete.title'),
    onConfirm: deleteAccount,
    onCancel: () => setStep('ready'),
  };
  return (
    <Screen
      title={t('account.delete.title')}
      dialog={dialog}
      footer={
        <Button
          label={t('account.delete.title')}
          variant="danger"
          loading={step === 'deleting'}
          onPress={() => setStep('confirming')}
          testID="delete-account"
        />
      }
    >
      {error && (
        <Banner
          message={formatAccountError(error)}
          testID="delete-account-error"
        />
      )}
      <RowGroup>
        <ListRow
          icon={faCloud}
          label={t('account.delete.removed')}
          description={t('account.delete.removedBody')}
        />
        <ListRow
          icon={faMobileScreen}
          label={t('account.delete.kept')}
          description={t('account.delete.keptBody')}
        />
      </RowGroup>
    </Screen>
  );
};

export default DeleteAccount;
