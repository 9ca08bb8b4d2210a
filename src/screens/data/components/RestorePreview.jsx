import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ProgressBar from '../../../components/ProgressBar';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { useServices } from '../../../context/ServicesContext';
import { useToday } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { getSetupConflict } from '../../../queries/restore';
import BackupContents from './BackupContents';
import RestoreResult from './RestoreResult';
import SetupChoice from './SetupChoice';

const RestorePreview = ({ backup }) => {
  const { t } = useTranslation();
  const { actions, notices } = useServices();
  const today = useToday();
  const conflict = useQuery(getSetupConflict, backup, today);
  const [pickedSide, setPickedSide] = useState(null);
  const [status, setStatus] = useState('ready');
  const [percent, setPercent] = useState(0);
  const keptSide = pickedSide ?? conflict?.suggestedSide;
  const isRunning = status === 'running';
  usePreventRemove(isRunning, () => {});

  const restoreBackup = async () => {
    setStatus('running');
    const { ok } = await actions.restoreBackup(backup, {
      keptSide,
      onProgress: setPercent,
    });
    if (!ok) {
      // The general notice says that nothing changed, but earlier batches are stored.
      notices.dismissNotice();
    }
    setStatus(ok ? 'done' : 'interrupted');
  };

  if (status === 'done') {
    return <RestoreResult />;
  }
  const footer = (
    <>
      {isRunning && (
        <ProgressBar
          percent={percent}
          label={t('data.restore.running')}
          trackColor="line"
        />
      )}
      <Button
        label={t(isRunning ? 'data.restore.running' : 'data.restore.confirm')}
        loading={isRunning}
        onPress={restoreBackup}
        testID="restore-confirm"
      />
    </>
  );
  return (
    <Screen title={t('data.restore.title')} footer={footer}>
      {status === 'interrupted' && (
        <Banner
          message={t('data.restore.interrupted')}
          testID="restore-interrupted"
        />
      )}
      {conflict && !isRunning && (
        <SetupChoice
          conflict={conflict}
          today={today}
          value={keptSide}
          onChange={setPickedSide}
        />
      )}
      <Section title={t('data.restore.contents')}>
        <BackupContents backup={backup} />
        <AppText variant="small" color="muted">
          {t('data.restore.mergeNote')}
        </AppText>
      </Section>
    </Screen>
  );
};

export default RestorePreview;
