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

/** "Coffee" or "Morning". */
export function getCueLabel(triggers, { triggerId, timeBlockId }) {
  return timeBlockId
    ? i18n.t(`coping.timeBlocks.${timeBlockId}`)
    : getTriggerLabel(triggers, triggerId);
}

/** "with coffee" or "in the morning". */
export function getCuePhrase(triggers, cue) {
  return i18n.t(
    [
      `coping.cuePhrases.${cue.timeBlockId ?? cue.triggerId}`,
      'coping.customCuePhrase',
    ],
    { label: getCueLabel(triggers, cue) },
  );
}

/** A skip as one if-then sentence. */
export function getSkipSentence(triggers, skip) {
  return i18n.t('skips.sentence', {
    cue: getCuePhrase(triggers, skip),
    instruction: i18n.t(`coping.actions.${skip.actionId}.instruction`),
  });
}
