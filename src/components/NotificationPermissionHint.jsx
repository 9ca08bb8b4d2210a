import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useObservable } from '../context/useObservable';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

const NotificationPermissionHint = () => {
  const { t } = useTranslation();
  const { reminders, notifications } = useServices();
  const permission = useObservable(reminders.permission);
  if (permission === null || permission === 'granted') {
    return null;
  }
  // iOS lists no notification switch for an app that has never asked.
  const enableNotifications = () =>
    permission === 'denied'
      ? notifications.openSettings()
      : reminders.requestPermission();
  return (
    <Card tone="warm" testID="permission-hint">
      <AppText>{t('reminders.permissionHint')}</AppText>
      <Button
        label={t(`reminders.enable.${permission}`)}
        variant="secondary"
        size="small"
        onPress={enableNotifications}
        testID="enable-notifications"
      />
    </Card>
  );
};

export default NotificationPermissionHint;
