import i18n from '../localization/i18n';

/** @param triggers The result of `getTriggers`. */
export function getTriggerLabel(triggers, triggerId) {
  const trigger = triggers.find(({ id }) => id === triggerId);
  if (!trigger) {
    return i18n.t('coping.unknownTrigger');
  }
  return trigger.preset
    ? i18n.t(`coping.triggers.${trigger.id}`)
    : trigger.label;
}
