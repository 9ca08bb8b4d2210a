// Stored records refer to these ids. Their text is under `coping` in localization/.

export const REPLACEMENT_ACTION_IDS = [
  'water',
  'walk',
  'stretch',
  'brushTeeth',
  'message',
  'snack',
  'coolWater',
  'tidy',
  'song',
  'freshAir',
  'doodle',
  'warmDrink',
  'nameThings',
  'busyHands',
];

export const SLIP_MOVE_IDS = [
  'putPackAway',
  'takePause',
  'tellSomeone',
  'readReason',
];

export const READY_ITEM_IDS = [
  'storeDevice',
  'clearSticks',
  'tellSomeone',
  'stockReplacement',
  'planMorning',
];
