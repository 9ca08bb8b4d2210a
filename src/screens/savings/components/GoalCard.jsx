import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EstimateBadge from '../../../components/EstimateBadge';
import IconBadge from '../../../components/IconBadge';
import IconButton from '../../../components/IconButton';
import ProgressBar from '../../../components/ProgressBar';
import SplitRow from '../../../components/SplitRow';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getGoalProgress, getGoalProjection } from '../../../queries/savings';

const GoalHeader = ({ title, children }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <IconBadge icon={faBullseye} />
      <View className="flex-1">
        <AppText variant="heading" role="heading" testID="goal-name">
          {title}
        </AppText>
        <AppText variant="small" color="muted">
          {t('goal.private')}
        </AppText>
      </View>
      {children}
    </View>
  );
};

const RemainingText = ({ progress, today }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const projection = useQuery(getGoalProjection, today);
  const { currency } = progress.goal;
  const amount = formatter.formatMoney(progress.remainingAmount, currency);
  const sentences = [
    projection
      ? t('goal.remaining', {
          amount,
          count: projection.stickCount,
          sticks: formatter.formatNumber(projection.stickCount),
        })
      : t('goal.otherCurrency', { amount, currency }),
    progress.shortfallAmount.greaterThan(0) &&
      t('goal.shortfall', {
        amount: formatter.formatMoney(progress.shortfallAmount, currency),
      }),
    projection?.day &&
      t('goal.projectedDay', {
        day: formatter.formatDayFrom(projection.day, today),
      }),
  ];
  return (
    <AppText color="muted" testID="goal-remaining">
      {sentences.filter(Boolean).join(' ')}
    </AppText>
  );
};

const GoalCard = ({ today }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatter } = useServices();
  const progress = useQuery(getGoalProgress);

  if (!progress) {
    return (
      <Card>
        <GoalHeader title={t('goal.emptyTitle')} />
        <AppText color="muted">{t('goal.emptyBody')}</AppText>
        <Button
          label={t('goal.create')}
          size="small"
          onPress={() => navigate('GoalForm')}
          testID="goal-create"
        />
      </Card>
    );
  }

  const { goal, percent, savedAmount } = progress;
  return (
    <Card>
      <GoalHeader title={goal.name}>
        <IconButton
          icon={faPen}
          label={t('goal.editTitle')}
          className="bg-soft"
          onPress={() => navigate('GoalForm')}
          testID="goal-edit"
        />
      </GoalHeader>
      <SplitRow>
        <SplitRow className="shrink">
          <AppText weight="bold" className="shrink" testID="goal-amounts">
            {t('goal.amounts', {
              saved: formatter.formatMoney(savedAmount, goal.currency),
              target: formatter.formatMoney(goal.target, goal.currency),
            })}
          </AppText>
          <EstimateBadge />
        </SplitRow>
        <AppText weight="bold" color="primary" testID="goal-percent">
          {t('common.percent', { percent })}
        </AppText>
      </SplitRow>
      <ProgressBar percent={percent} label={goal.name} />
      {progress.isReached ? (
        <Button
          label={t('goal.reached.open')}
          size="small"
          onPress={() => navigate('GoalReached')}
          testID="goal-open-reached"
        />
      ) : (
        <RemainingText progress={progress} today={today} />
      )}
    </Card>
  );
};

export default GoalCard;
