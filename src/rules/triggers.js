import { MAX_CUSTOM_TRIGGERS, MAX_LENGTHS } from '../../protocol/limits';
import { parseText } from './input/parseText';
import { acceptInput, rejectInput } from './input/result';
import { compareByCreation } from './ordering';

/** Presets are constants, not records, so every phone has exactly these seven. */
const PRESET_TRIGGER_IDS = [
  'stress',
  'coffee',
  'afterMeal',
  'boredom',
  'social',
  'driving',
  'waking',
];

/** @returns `{ id, label, preset }` for presets, then custom triggers. A preset's label is localized by id. */
export function listTriggers(customTriggers) {
  return [
    ...PRESET_TRIGGER_IDS.map(id => ({ id, label: null, preset: true })),
    ...[...customTriggers]
      .sort(compareByCreation)
      .map(({ id, label }) => ({ id, label, preset: false })),
  ];
}

/**
 * @param triggers `listTriggers` output with preset labels filled in.
 * @returns `{ label, existingId }`. `existingId` is set if a trigger has that label in any letter case.
 */
export function parseTriggerLabel(text, triggers) {
  const { value: label, error } = parseText(text, {
    maxLength: MAX_LENGTHS.triggerLabel,
    required: true,
  });
  if (error) {
    return { error };
  }
  const existing = triggers.find(
    trigger => trigger.label.toLowerCase() === label.toLowerCase(),
  );
  if (
    !existing &&
    triggers.filter(trigger => !trigger.preset).length >= MAX_CUSTOM_TRIGGERS
  ) {
    return rejectInput('tooManyTriggers', { max: MAX_CUSTOM_TRIGGERS });
  }
  return acceptInput({ label, existingId: existing?.id ?? null });
}
