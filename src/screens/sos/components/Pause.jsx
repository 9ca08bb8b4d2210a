import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Overline from '../../../components/Overline';
import ReasonCard from '../../../components/ReasonCard';
import Screen from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useServices } from '../../../context/ServicesContext';
import { useSosProgress } from '../useSosProgress';
import BreathingGuide from './BreathingGuide';
import SosHeader from './SosHeader';

function splitSeconds(totalSeconds) {
  return {
    minutes: Math.floor(totalSeconds / 60),
    seconds: String(totalSeconds % 60).padStart(2, '0'),
  };
}

const ActionCard = ({ actionId, onNextAction }) => {
  const { t } = useTranslation();
  const instruction = t(`coping.actions.${actionId}.instruction`);
  useAnnouncement(instruction);
  return (
    <Card className="gap-1">
      <Overline>{t('sos.tryThis')}</Overline>
      <AppText variant="heading" testID="sos-action">
        {instruction}
      </AppText>
      <Button
        label={t('sos.another')}
        variant="secondary"
        size="small"
        className="mt-2"
        onPress={onNextAction}
        testID="sos-another"
      />
    </Card>
  );
};

const Pause = ({ session, actionIds, onEnd }) => {
  const { t } = useTranslation();
  const { screenLock } = useServices();
  const progress = useSosProgress(session);
  const [actionIndex, setActionIndex] = useState(0);
  const actionId =
    session.actionId ?? actionIds[actionIndex % actionIds.length];
  const endEarly = () => onEnd({ actionId, isComplete: false });

  // The user only watches, and a 30 s auto-lock would come before the action.
  useEffect(() => screenLock.preventAutoLock(), [screenLock]);

  useEffect(() => {
    if (progress.isFinished) {
      onEnd({ actionId, isComplete: true });
    }
  }, [progress.isFinished, actionId, onEnd]);

  const header = (
    <SosHeader
      title={t('sos.title')}
      exitLabel={t('sos.endEarly')}
      onExit={endEarly}
      exitTestID="sos-end"
    />
  );

  return (
    <Screen header={header}>
      <BreathingGuide session={session} isInhaling={progress.isInhaling} />
      <View accessible className="items-center pb-2">
        <AppText variant="figure" testID="sos-remaining">
          {t('sos.remaining', splitSeconds(progress.remainingSec))}
        </AppText>
        <AppText color="muted">{t('sos.left')}</AppText>
      </View>
      {progress.isActionDue ? (
        <ActionCard
          actionId={actionId}
          onNextAction={() => setActionIndex(actionIndex + 1)}
        />
      ) : (
        <AppText color="muted" className="px-4 pb-2 text-center">
          {t('sos.guide')}
        </AppText>
      )}
      <ReasonCard />
    </Screen>
  );
};

export default Pause;
