/** Inclusive numeric ranges, shared by forms, record schemas and the server. */
export const RANGES = {
  dailySticks: { min: 1, max: 100 },
  dayStickCount: { min: 0, max: 200 },
  packSize: { min: 1, max: 50 },
  setupPlanDays: { min: 7, max: 180 },
  adjustedPlanDays: { min: 1, max: 180 },
  holdDays: { min: 1, max: 7 },
  intensity: { min: 0, max: 10 },
  mood: { min: 1, max: 5 },
  confidence: { min: 1, max: 5 },
  sosDurationSec: { min: 0, max: 180 },
  minuteOfDay: { min: 0, max: 1439 },
};

/** Maximum text lengths, in Unicode code points. */
export const MAX_LENGTHS = {
  reason: 200,
  goalName: 40,
  triggerLabel: 20,
  note: 500,
};

export const MAX_CUSTOM_TRIGGERS = 15;
