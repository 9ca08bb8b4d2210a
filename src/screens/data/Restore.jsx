import { faFileCircleQuestion } from '@fortawesome/free-solid-svg-icons/faFileCircleQuestion';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import RestoreFileRow from '../../components/RestoreFileRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTheme } from '../../context/ThemeContext';
import RestorePreview from './components/RestorePreview';
import { useBackupFile } from './useBackupFile';

const Restore = ({ route }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { backup, error } = useBackupFile(route.params);
  const errorMessage =
    error && t(`data.restore.errors.${error.code}`, error.details);
  useAnnouncement(errorMessage);

  if (backup) {
    return <RestorePreview backup={backup} />;
  }
  return (
    <Screen title={t('data.restore.title')}>
      {error ? (
        <>
          <EmptyState
            icon={faFileCircleQuestion}
            title={t('data.restore.refused')}
            body={errorMessage}
            testID="restore-error"
          />
          <RowGroup>
            <RestoreFileRow label={t('data.restore.pickAnother')} />
          </RowGroup>
        </>
      ) : (
        <Card className="items-center gap-3 py-10" testID="restore-reading">
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <AppText color="muted">{t('data.restore.reading')}</AppText>
        </Card>
      )}
    </Screen>
  );
};

export default Restore;
