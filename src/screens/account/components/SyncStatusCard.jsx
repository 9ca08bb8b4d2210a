import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconBadge from '../../../components/IconBadge';
import ProgressBar from '../../../components/ProgressBar';
import { useChangeAnnouncement } from '../../../components/useAnnouncement';
import { useServices } from '../../../context/ServicesContext';
import { useToday } from '../../../context/useClock';
import { useSyncStatus } from '../../../context/useSyncStatus';
import { getDay, getMinuteOfDay } from '../../../rules/timestamps';
import { formatAccountError } from '../formatAccountError';

const ICONS_BY_STATUS = {
  idle: faCheck,
  syncing: faArrowsRotate,
  error: faPause,
};

function useLastSyncText(lastSyncAt) {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const today = useToday();
  if (!lastSyncAt) {
    return t('account.neverSynced');
  }
  const day = getDay(lastSyncAt);
  return t(day === today ? 'account.lastSyncToday' : 'account.lastSync', {
    day: formatter.formatDayFrom(day, today),
    time: formatter.formatTime(getMinuteOfDay(lastSyncAt)),
  });
}

const SyncStatusCard = () => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const { account, status, isSyncing, progress, errorCode, refusedCount } =
    useSyncStatus();
  const title = t(`account.status.${status}`);
  const lastSyncText = useLastSyncText(account?.lastSyncAt);
  const progressText =
    progress && t(`account.progress.${progress.direction}`, progress);
  useChangeAnnouncement(title);
  return (
    <Card testID="sync-card">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={ICONS_BY_STATUS[status] ?? faCloud} />
        <View className="flex-1">
          <AppText variant="heading" role="heading" testID="sync-status">
            {title}
          </AppText>
          <AppText color="muted">{progressText ?? lastSyncText}</AppText>
        </View>
      </View>
      {progress && (
        <ProgressBar percent={progress.percent} label={progressText} />
      )}
      {errorCode && (
        <Banner message={formatAccountError({ code: errorCode })} />
      )}
      {status === 'partial' && (
        <Banner
          message={
            refusedCount > 0
              ? t('account.refused', { count: refusedCount })
              : t('account.skipped')
          }
        />
      )}
      {!progress && (
        <Button
          label={t(errorCode ? 'common.tryAgain' : 'account.syncNow')}
          variant="secondary"
          size="small"
          loading={isSyncing}
          onPress={() => actions.syncRecords()}
          testID="sync-now"
        />
      )}
    </Card>
  );
};

export default SyncStatusCard;
