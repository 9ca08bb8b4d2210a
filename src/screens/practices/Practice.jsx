import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Overline from '../../components/Overline';
import PlusLock from '../../components/PlusLock';
import Screen from '../../components/Screen';
import { useTapLock } from '../../components/useTapLock';
import { useServices } from '../../context/ServicesContext';
import { useHasPlus } from '../../context/usePlus';
import { canOpenPractice, findPractice } from '../../rules/practices';
import PracticeResult from './components/PracticeResult';
import PracticeSteps from './components/PracticeSteps';
import { PRACTICE_ICONS } from './practiceIcons';

const Practice = ({ route }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const { practiceId } = route.params;
  const practice = findPractice(practiceId);
  const canOpen = canOpenPractice(practice, useHasPlus());
  const isTapLocked = useTapLock();
  const [isFinished, setIsFinished] = useState(false);
  if (isFinished) {
    return <PracticeResult />;
  }

  const finishButton = canOpen && (
    <Button
      label={t('practices.finish')}
      locked={isTapLocked}
      onPress={() =>
        setIsFinished(actions.completePractice(practiceId).value ?? false)
      }
      testID="practice-finish"
    />
  );
  return (
    <Screen
      title={t(`practices.items.${practiceId}.name`)}
      footer={finishButton}
    >
      <Card tone="tint" className="flex-row items-center gap-4">
        <Icon icon={PRACTICE_ICONS[practiceId]} size={32} color="primary" />
        <View className="flex-1 gap-1">
          <Overline>
            {t('practices.duration', { count: practice.minuteCount })}
          </Overline>
          <AppText weight="bold">
            {t(`practices.items.${practiceId}.summary`)}
          </AppText>
        </View>
      </Card>
      {canOpen ? (
        <PracticeSteps practiceId={practiceId} />
      ) : (
        <PlusLock
          title={t('practices.lockedTitle')}
          body={t('practices.lockedBody')}
          testID="practice-lock"
        />
      )}
    </Screen>
  );
};

export default Practice;
