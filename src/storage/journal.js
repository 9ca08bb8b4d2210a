import { z } from 'zod';
import { attemptRepeatableWrite, StoreWriteError } from './errors';
import { findQuarantineKey, JOURNAL_KEY } from './keys';
import { parseJsonWithSchema } from '../utils/parseJsonWithSchema';

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

function readUnappliedWrites(keyValueStore) {
  const text = keyValueStore.getString(JOURNAL_KEY);
  if (text === undefined) {
    return new Map();
  }
  return new Map(
    parseJsonWithSchema(text, journalSchema) ?? [
      [findQuarantineKey(JOURNAL_KEY, keyValueStore.getString), text],
    ],
  );
}

/**
 * Adds atomic multi-key writes to a key-value store without transactions.
 * Writing the journal is the commit point; its writes are replayed until all succeed.
 */
export function openJournal(keyValueStore) {
  let unappliedWrites = readUnappliedWrites(keyValueStore);

  function writeKey(key, text) {
    try {
      if (text === null) {
        keyValueStore.remove(key);
      } else {
        keyValueStore.set(key, text);
      }
    } catch (error) {
      throw new StoreWriteError(error);
    }
  }

  function replayJournal() {
    if (unappliedWrites.size > 0) {
      unappliedWrites.forEach((text, key) => writeKey(key, text));
      writeKey(JOURNAL_KEY, null);
      unappliedWrites = new Map();
    }
  }

  /**
   * @param writes Map of key to text, or to null to remove the key.
   * @throws StoreWriteError if nothing was written.
   */
  function writeAtomically(writes) {
    replayJournal();
    if (writes.size <= 1) {
      writes.forEach((text, key) => writeKey(key, text));
      return;
    }
    writeKey(JOURNAL_KEY, JSON.stringify([...writes]));
    unappliedWrites = writes;
    attemptRepeatableWrite(replayJournal);
  }

  function getString(key) {
    return unappliedWrites.has(key)
      ? (unappliedWrites.get(key) ?? undefined)
      : keyValueStore.getString(key);
  }

  function getAllKeys() {
    const keys = new Set([
      ...keyValueStore.getAllKeys(),
      ...unappliedWrites.keys(),
    ]);
    return [...keys].filter(key => unappliedWrites.get(key) !== null);
  }

  attemptRepeatableWrite(replayJournal);
  return { getString, getAllKeys, writeAtomically };
}
