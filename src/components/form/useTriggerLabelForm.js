import { useQuery } from '../../context/useQuery';
import { getTriggers } from '../../queries/triggers';
import { parseTriggerLabel } from '../../rules/triggers';
import { getTriggerLabel } from '../../utils/triggerLabel';
import { useParsedForm } from './useParsedForm';

/**
 * A form with the one field `trigger`, parsed by `parseTriggerLabel`.
 * @param editedTrigger The custom trigger to rename. Omit it for a new one.
 */
export function useTriggerLabelForm(editedTrigger) {
  const triggers = useQuery(getTriggers);
  const otherTriggers = triggers
    .filter(({ id }) => id !== editedTrigger?.id)
    .map(trigger => ({
      ...trigger,
      label: getTriggerLabel(triggers, trigger.id),
    }));
  return useParsedForm({
    defaultValues: { trigger: editedTrigger?.label ?? '' },
    parsers: { trigger: text => parseTriggerLabel(text, otherTriggers) },
  });
}
