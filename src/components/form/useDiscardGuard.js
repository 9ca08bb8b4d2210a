import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before the user leaves a screen with unsaved changes.
 * @returns `dialog`, for the prop of that name on `Screen` or `Sheet`, and `allowLeaving`, to call after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const dialog = blockedAction && {
    title: t('common.discard.title'),
    body: t('common.discard.body'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    onConfirm: () => navigation.dispatch(blockedAction),
    onCancel: () => setBlockedAction(null),
  };

  const allowLeaving = () => {
    isLeavingAllowed.current = true;
  };

  return { dialog, allowLeaving };
}
