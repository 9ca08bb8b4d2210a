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
import { countPracticeCompletions } from '../../../queries/practices';

const PracticeResult = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completionCount = useQuery(countPracticeCompletions);
  const isLocked = useTapLock();
  useAnnouncement(t('practices.completed'));
  const doneButton = (
    <Button
      label={t('common.done')}
      locked={isLocked}
      onPress={() => navigation.goBack()}
      testID="practice-done"
    />
  );
  return (
    <Screen footer={doneButton}>
      <Hero
        picture={<IconBadge icon={faCheck} size="large" />}
        title={t('practices.completed')}
        body={t('practices.completedCount', { count: completionCount })}
      />
    </Screen>
  );
};

export default PracticeResult;
