import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import { useAnnouncement } from './useAnnouncement';
import { useHardwareBack } from './useHardwareBack';

/** Shown through the `dialog` prop of `Screen` or `Sheet`. */
const ConfirmDialog = ({
  title,
  body,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const { t } = useTranslation();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  useAnnouncement(title);
  useHardwareBack(onCancel);
  return (
    <View className="absolute inset-0 justify-center bg-backdrop px-6 py-14">
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        className="shrink rounded-sheet bg-card"
      >
        <ScrollView contentContainerClassName="gap-3 p-5">
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="muted" className="pb-1">
            {body}
          </AppText>
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            size="small"
            onPress={onConfirm}
            testID="dialog-confirm"
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            size="small"
            onPress={onCancel}
            testID="dialog-cancel"
          />
        </ScrollView>
      </View>
    </View>
  );
};

export default ConfirmDialog;
