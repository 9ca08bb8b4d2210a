import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import NextStepCard from '../../../components/NextStepCard';
import { useTapLock } from '../../../components/useTapLock';
import { useServices } from '../../../context/ServicesContext';
import { useNow } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { getNextStep } from '../../../queries/nextStep';

const StepButtons = ({ step }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actions } = useServices();
  const isLocked = useTapLock();
  return (
    <View className="mt-2 flex-row flex-wrap justify-center gap-1">
      <Button
        label={t(`nextStep.${step.id}.button`, { context: step.variant })}
        size="small"
        className="grow"
        locked={isLocked}
        onPress={() => navigation.navigate(step.routeName, step.routeParams)}
        testID="next-step-action"
      />
      {step.canSnooze && (
        <Button
          label={t('nextStep.notNow')}
          variant="link"
          size="small"
          locked={isLocked}
          onPress={() => actions.snoozeStep(step.id)}
          testID="next-step-snooze"
        />
      )}
    </View>
  );
};

const NextStep = () => {
  const { t } = useTranslation();
  const step = useQuery(getNextStep, useNow());
  return (
    <NextStepCard step={step} label={t('nextStep.label')}>
      <StepButtons key={step.id} step={step} />
    </NextStepCard>
  );
};

export default NextStep;
