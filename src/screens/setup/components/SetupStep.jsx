import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useParsedForm } from '../../../components/form/useParsedForm';
import Screen from '../../../components/Screen';
import { useHardwareBack } from '../../../components/useHardwareBack';
import { useTapLock } from '../../../components/useTapLock';
import { useServices } from '../../../context/ServicesContext';
import { parseFields } from '../../../rules/input/parseFields';
import {
  listSetupStepIds,
  listValidatedFields,
} from '../../../rules/setup/steps';
import { STEP_COMPONENTS } from '../steps';
import SetupHeader from './SetupHeader';
import SetupTitle from './SetupTitle';

/** The frame of all 16 steps. */
const SetupStep = ({ stepIndex, savedFields, parsers }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actions } = useServices();
  const isLocked = useTapLock();
  // Submits a form inside the step, so that Next loses no typed text.
  const subformRef = useRef(null);
  const stepIds = listSetupStepIds(savedFields.mode);
  const stepId = stepIds[stepIndex];
  const isLastStep = stepIndex === stepIds.length - 1;
  const stepParsers = Object.fromEntries(
    listValidatedFields(stepId, savedFields.mode).map(name => [
      name,
      parsers[name],
    ]),
  );
  const form = useParsedForm({
    defaultValues: savedFields,
    parsers: stepParsers,
  });
  const answers = parseFields(form.watch(), parsers).values;

  const goToStep = index =>
    actions.saveSetupDraft({ stepIndex: index, fields: form.getValues() });
  const goBack = stepIndex > 0 ? () => goToStep(stepIndex - 1) : null;
  const goForward = form.handleSubmit(async () => {
    if (isLastStep) {
      actions.finishSetup(answers);
    } else if (!subformRef.current || (await subformRef.current())) {
      goToStep(stepIndex + 1);
    }
  });
  const bindField = name => ({
    value: answers[name],
    onChange: value => form.setValue(name, value),
  });
  useHardwareBack(goBack);

  const StepContent = STEP_COMPONENTS[stepId];
  return (
    <Screen
      header={
        <SetupHeader
          stepNumber={stepIndex + 1}
          stepCount={stepIds.length}
          onBack={goBack}
        />
      }
      footer={
        <>
          {stepId === 'welcome' && (
            <Button
              label={t('setup.haveRecords.open')}
              variant="link"
              size="small"
              locked={isLocked}
              onPress={() => navigation.navigate('HaveRecords')}
              testID="have-records"
            />
          )}
          <Button
            label={t([`setup.${stepId}.next`, 'setup.next'])}
            locked={isLocked}
            onPress={goForward}
            testID="setup-next"
          />
        </>
      }
    >
      {stepId !== 'welcome' && (
        <SetupTitle stepId={stepId} mode={savedFields.mode} />
      )}
      <StepContent
        form={form}
        answers={answers}
        bindField={bindField}
        subformRef={subformRef}
      />
    </Screen>
  );
};

export default SetupStep;
