export const BACKUP_FORMAT = 'downstep-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** A file that cannot be restored. `code` is a key under `data.restore.errors`, and `details` fills its placeholders. */
export class BackupError extends Error {
  constructor(code, details = {}) {
    super(`Backup refused: ${code} ${JSON.stringify(details)}`);
    this.name = 'BackupError';
    this.code = code;
    this.details = details;
  }
}
