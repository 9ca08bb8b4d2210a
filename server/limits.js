const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const MAX_AUTH_BODY_BYTES = 2 * 1024;
// A full batch of check-ins with the longest notes is about 1.7 MB.
export const MAX_SYNC_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_BODY_DEPTH = 8;
export const MAX_RECORDS_PER_ACCOUNT = 500_000;
export const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;
export const SESSION_LIFETIME_MS = 180 * DAY_SECONDS * 1000;

/** Each limit allows `points` requests per `duration` seconds for one caller, address or account. */
export const RATE_LIMITS = {
  register: [
    { scope: 'caller', points: 30, duration: HOUR_SECONDS },
    { scope: 'address', points: 5, duration: HOUR_SECONDS },
  ],
  login: [
    { scope: 'caller', points: 60, duration: HOUR_SECONDS },
    { scope: 'address', points: 10, duration: HOUR_SECONDS },
    { scope: 'address', points: 30, duration: DAY_SECONDS },
  ],
  sync: [{ scope: 'account', points: 600, duration: 60 }],
};
