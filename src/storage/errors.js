/** The key-value store refused a write. The commit changed nothing. */
export class StoreWriteError extends Error {
  constructor(cause) {
    super(`Key-value store write failed: ${cause.message}`, { cause });
    this.name = 'StoreWriteError';
  }
}

/** The store was written by a later release. */
export class StoreVersionError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(
      `Store format version ${storedVersion} is newer than supported version ${supportedVersion}`,
    );
    this.name = 'StoreVersionError';
  }
}

/** Runs a write whose failure loses nothing, because a later commit or launch repeats it. */
export function attemptRepeatableWrite(write) {
  try {
    write();
  } catch (error) {
    if (!(error instanceof StoreWriteError)) {
      throw error;
    }
  }
}
