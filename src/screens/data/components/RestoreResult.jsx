import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Hero from '../../../components/Hero';
import IconBadge from '../../../components/IconBadge';
import Screen from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useTapLock } from '../../../components/useTapLock';
import { useQuery } from '../../../context/useQuery';
import { getAppPhase } from '../../../queries/appPhase';

const RestoreResult = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = useQuery(getAppPhase);
  const isLocked = useTapLock();
  useAnnouncement(t('data.restore.done'));
  return (
    <Screen
      footer={
        <Button
          label={t('common.done')}
          locked={isLocked}
          onPress={() => navigation.popToTop()}
          testID="restore-done"
        />
      }
    >
      <Hero
        picture={<IconBadge icon={faCheck} size="large" />}
        title={t('data.restore.done')}
        body={t('data.restore.doneBody', { context: phase })}
      />
    </Screen>
  );
};

export default RestoreResult;
