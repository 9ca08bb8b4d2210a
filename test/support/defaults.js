/** A Wednesday, at noon. */
export const DEFAULT_TIME = '2027-01-13T12:00:00+01:00';
export const DEFAULT_TIME_ZONE = 'Europe/Berlin';
