import { z } from 'zod';
import { StoreVersionError } from './errors';
import { findQuarantineKey, FORMAT_VERSION_KEY } from './keys';
import { parseJsonWithSchema } from '../utils/parseJsonWithSchema';

const FIRST_FORMAT_VERSION = 1;

/**
 * `MIGRATIONS[n]` upgrades format `n + 1` to `n + 2`. It takes `{ getString, getAllKeys }` and
 * returns a Map of writes, which are committed atomically with the new version number.
 * A migration must be idempotent: a store whose version is unreadable runs all of them again.
 */
const MIGRATIONS = [];

function initializeFormatVersion(journal, unreadableText) {
  const writes = new Map([[FORMAT_VERSION_KEY, String(FIRST_FORMAT_VERSION)]]);
  if (unreadableText !== undefined) {
    writes.set(
      findQuarantineKey(FORMAT_VERSION_KEY, journal.getString),
      unreadableText,
    );
  }
  journal.writeAtomically(writes);
  return FIRST_FORMAT_VERSION;
}

/** @throws StoreVersionError, without writing, if a later release wrote the store. */
export function runMigrations(journal, migrations = MIGRATIONS) {
  const supportedVersion = FIRST_FORMAT_VERSION + migrations.length;
  const text = journal.getString(FORMAT_VERSION_KEY);
  const storedVersion =
    parseJsonWithSchema(text, z.int().positive()) ??
    initializeFormatVersion(journal, text);
  if (storedVersion > supportedVersion) {
    throw new StoreVersionError(storedVersion, supportedVersion);
  }
  for (let version = storedVersion; version < supportedVersion; version += 1) {
    const writes = migrations[version - FIRST_FORMAT_VERSION](journal);
    journal.writeAtomically(
      new Map([...writes, [FORMAT_VERSION_KEY, String(version + 1)]]),
    );
  }
}
