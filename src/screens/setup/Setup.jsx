import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getSetupDraft } from '../../queries/setup';
import { parseFields } from '../../rules/input/parseFields';
import { createSetupParsers } from '../../rules/setup/fields';
import { getReachableStepIndex } from '../../rules/setup/steps';
import SetupStep from './components/SetupStep';

const Setup = () => {
  const { formatter, locale } = useServices();
  const today = useToday();
  const draft = useQuery(getSetupDraft, today, locale.countryCode);
  const parsers = useMemo(
    () => createSetupParsers(formatter.parseMoney),
    [formatter],
  );
  const stepIndex = getReachableStepIndex(
    draft,
    parseFields(draft.fields, parsers).errors,
  );

  // The key gives each step its own form, scroll position and tap lock. The fields count days from today.
  return (
    <SetupStep
      key={`${stepIndex} ${today}`}
      stepIndex={stepIndex}
      savedFields={draft.fields}
      parsers={parsers}
    />
  );
};

export default Setup;
