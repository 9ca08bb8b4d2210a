import { useState } from 'react';

/**
 * @param texts The `title`, `body` and `confirmLabel` of a `ConfirmDialog`.
 * @returns `removeDialog`, for a screen's `dialog` prop, and `askToRemove`, which opens it.
 */
export function useRemoveDialog(texts, onRemove) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  const confirmRemoval = () => {
    closeDialog();
    onRemove();
  };

  return {
    removeDialog: isOpen && {
      ...texts,
      onConfirm: confirmRemoval,
      onCancel: closeDialog,
    },
    askToRemove: () => setIsOpen(true),
  };
}
