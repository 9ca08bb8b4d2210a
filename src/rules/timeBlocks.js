/** Minutes of the day. `night` crosses midnight. */
export const TIME_BLOCKS = {
  morning: { startMinute: 5 * 60, endMinute: 12 * 60 },
  afternoon: { startMinute: 12 * 60, endMinute: 17 * 60 },
  evening: { startMinute: 17 * 60, endMinute: 22 * 60 },
  night: { startMinute: 22 * 60, endMinute: 5 * 60 },
};

export function getTimeBlockId(minuteOfDay) {
  const blockId = Object.keys(TIME_BLOCKS).find(
    id =>
      minuteOfDay >= TIME_BLOCKS[id].startMinute &&
      minuteOfDay < TIME_BLOCKS[id].endMinute,
  );
  return blockId ?? 'night';
}
