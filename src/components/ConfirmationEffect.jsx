import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useQuery } from '../context/useQuery';
import { getConfirmationEffect } from '../queries/savings';
import AppText from './AppText';
import EstimateBadge from './EstimateBadge';
import ProgressBar from './ProgressBar';
import SplitRow from './SplitRow';

/** What confirming `days` added, and how far the goal moved. `days` must be a stable array. */
const ConfirmationEffect = ({ days }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const { addedTotals, avoidedCount, goalProgress, previousPercent } = useQuery(
    getConfirmationEffect,
    days,
  );
  const goalText =
    goalProgress &&
    t(
      previousPercent === goalProgress.percent
        ? 'days.effect.goalUnchanged'
        : 'days.effect.goalMoved',
      {
        name: goalProgress.goal.name,
        previousPercent,
        percent: goalProgress.percent,
      },
    );
  return (
    <View className="gap-2" testID="confirmation-effect">
      <SplitRow>
        <View className="shrink">
          {addedTotals.map(({ amount, currency }) => (
            <AppText key={currency} variant="heading" color="primary">
              {t('days.effect.added', {
                amount: formatter.formatMoney(amount, currency),
              })}
            </AppText>
          ))}
          <AppText variant="small" color="muted">
            {t('days.effect.avoided', { count: avoidedCount })}
          </AppText>
        </View>
        <EstimateBadge />
      </SplitRow>
      {goalProgress && (
        <>
          <ProgressBar
            percent={goalProgress.percent}
            label={goalProgress.goal.name}
            height={6}
          />
          <AppText variant="small" color="muted">
            {goalText}
          </AppText>
        </>
      )}
    </View>
  );
};

export default ConfirmationEffect;
