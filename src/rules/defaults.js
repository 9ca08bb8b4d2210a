import { REPLACEMENT_ACTION_IDS, SLIP_MOVE_IDS } from './copingOptions';

/** Also the profile of a phone that received its plan by sync, since profiles never sync. */
export const DEFAULT_PROFILE = Object.freeze({
  kind: 'profile',
  id: 'profile',
  countryCode: null,
  reason: null,
  mainTriggerIds: [],
  favoriteActionId: REPLACEMENT_ACTION_IDS[0],
  slipMoveId: SLIP_MOVE_IDS[0],
  checkedReadyItemIds: [],
  wakeMinute: 7 * 60,
  sleepMinute: 23 * 60,
});

export const THEME_SETTINGS = ['system', 'light', 'dark'];

export const DEFAULT_SETTINGS = Object.freeze({
  kind: 'settings',
  id: 'settings',
  theme: 'system',
  pacingEnabled: true,
  morningReminderEnabled: false,
  morningReminderMinute: 8 * 60,
  eveningReminderEnabled: false,
  eveningReminderMinute: 21 * 60,
});
