import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ActionChips from '../../components/choices/ActionChips';
import CueChips from '../../components/choices/CueChips';
import Screen from '../../components/Screen';
import SkipSentenceCard from '../../components/SkipSentenceCard';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getProfile } from '../../queries/profile';
import { getSkips, getSkipSuggestions } from '../../queries/skips';

/** Changes `route.params.skip`, or adds a skip. */
const SkipForm = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const skip = route.params?.skip;
  const skips = useQuery(getSkips);
  const suggestions = useQuery(getSkipSuggestions, useToday());
  const { favoriteActionId } = useQuery(getProfile);
  const [cue, setCue] = useState(skip ?? suggestions[0] ?? null);
  const [actionId, setActionId] = useState(skip?.actionId ?? favoriteActionId);

  const closeIfSaved = result => result.ok && navigation.goBack();
  const saveButton = (
    <Button
      label={t('skips.save')}
      disabled={!cue}
      onPress={() =>
        closeIfSaved(actions.saveSkip({ id: skip?.id, cue, actionId }))
      }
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
      footer={saveButton}
    >
      <AppText variant="heading" role="heading">
        {t('skips.cueQuestion')}
      </AppText>
      <CueChips
        suggestions={skip ? [] : suggestions}
        takenCues={skips.filter(({ id }) => id !== skip?.id)}
        value={cue}
        onChange={setCue}
      />
      <AppText variant="heading" role="heading" className="pt-3">
        {t('skips.actionQuestion')}
      </AppText>
      <ActionChips value={actionId} onChange={setActionId} />
      {cue && <SkipSentenceCard skip={{ ...cue, actionId }} />}
    </Screen>
  );
};

export default SkipForm;
