import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ActionChips from '../../components/choices/ActionChips';
import CueChips from '../../components/choices/CueChips';
import { useParsedForm } from '../../components/form/useParsedForm';
import { useSaveAndClose } from '../../components/form/useSaveAndClose';
import Screen from '../../components/Screen';
import SkipSentenceCard from '../../components/SkipSentenceCard';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getProfile } from '../../queries/profile';
import { getSkips, getSkipSuggestions } from '../../queries/skips';

/** Changes `route.params.skip`, or adds a skip. */
const SkipForm = ({ route }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const skip = route.params?.skip;
  const skips = useQuery(getSkips);
  const suggestions = useQuery(getSkipSuggestions, useToday());
  const { favoriteActionId } = useQuery(getProfile);
  const form = useParsedForm({
    defaultValues: {
      cue: skip ?? suggestions[0] ?? null,
      actionId: skip?.actionId ?? favoriteActionId,
    },
    parsers: {},
  });
  const { cue, actionId } = form.watch();
  const setField = name => value =>
    form.setValue(name, value, { shouldDirty: true });

  const { dialog, submitForm, closeIfSaved } = useSaveAndClose(form, values =>
    actions.saveSkip({ id: skip?.id, ...values }),
  );
  const saveButton = (
    <Button
      label={t('skips.save')}
      disabled={!cue}
      onPress={submitForm}
      testID="skip-save"
    />
  );
  const dropButton = skip && (
    <Button
      label={t('skips.drop')}
      variant="danger"
      size="small"
      onPress={() => closeIfSaved(actions.removeSkip(skip.id))}
      testID="skip-drop"
    />
  );

  return (
    <Screen
      title={t(skip ? 'skips.editTitle' : 'skips.addTitle')}
      action={dropButton}
      dialog={dialog}
      footer={saveButton}
    >
      <AppText variant="heading" role="heading">
        {t('skips.cueQuestion')}
      </AppText>
      <CueChips
        suggestions={skip ? [] : suggestions}
        takenCues={skips.filter(({ id }) => id !== skip?.id)}
        value={cue}
        onChange={setField('cue')}
      />
      <AppText variant="heading" role="heading" className="pt-3">
        {t('skips.actionQuestion')}
      </AppText>
      <ActionChips value={actionId} onChange={setField('actionId')} />
      {cue && <SkipSentenceCard skip={{ ...cue, actionId }} />}
    </Screen>
  );
};

export default SkipForm;
