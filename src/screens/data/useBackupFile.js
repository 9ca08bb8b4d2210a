import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { BackupError } from '../../rules/backup';

/**
 * @param pickedFile `{ uri }`. A new object reads the file again.
 * @returns `{ backup }`, `{ error }` with a BackupError, or `{}` while reading.
 */
export function useBackupFile(pickedFile) {
  const { actions } = useServices();
  const [result, setResult] = useState({});
  useEffect(() => {
    let isCurrent = true;
    setResult({});
    actions
      .readBackup(pickedFile.uri)
      .then(
        ({ value }) => ({ backup: value }),
        error => ({
          error:
            error instanceof BackupError
              ? error
              : new BackupError('unreadable'),
        }),
      )
      .then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [actions, pickedFile]);
  return result;
}
