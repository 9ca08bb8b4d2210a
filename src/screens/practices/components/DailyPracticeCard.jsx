import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Overline from '../../../components/Overline';
import { useToday } from '../../../context/useClock';
import { useHasPlus } from '../../../context/usePlus';
import { useQuery } from '../../../context/useQuery';
import { getDailyPractice } from '../../../queries/practices';

const DailyPracticeCard = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, isDone } = useQuery(getDailyPractice, useToday(), useHasPlus());
  return (
    <Card tone="tint" className="gap-1">
      <Overline>{t('practices.today')}</Overline>
      <AppText variant="heading" role="heading" testID="daily-practice">
        {t(isDone ? 'practices.dayDone' : `practices.items.${id}.name`)}
      </AppText>
      <AppText color="muted">
        {t(isDone ? 'practices.dayDoneBody' : `practices.items.${id}.summary`)}
      </AppText>
      {!isDone && (
        <Button
          label={t('practices.start')}
          size="small"
          className="mt-2"
          onPress={() => navigate('Practice', { practiceId: id })}
          testID="practice-start"
        />
      )}
    </Card>
  );
};

export default DailyPracticeCard;
