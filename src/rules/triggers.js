import { compareByCreation } from './ordering';

/** Presets are constants, not records, so every phone has exactly these seven. */
export const PRESET_TRIGGER_IDS = [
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
