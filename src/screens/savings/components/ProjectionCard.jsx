import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import EstimateCard from '../../../components/EstimateCard';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getPlanProjection } from '../../../queries/savings';

const ProjectionCard = ({ today }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const { amount, currency, lastDay, isSteppingDown } = useQuery(
    getPlanProjection,
    today,
  );
  const values = {
    amount: formatter.formatMoney(amount, currency),
    day: formatter.formatDayFrom(lastDay, today),
  };
  return (
    <EstimateCard
      label={t('savings.projection.lead')}
      value={t(
        isSteppingDown
          ? 'savings.projection.byQuitDay'
          : 'savings.projection.byDay',
        values,
      )}
      testID="savings-projection"
    >
      <AppText variant="small" color="muted">
        {t('savings.projection.note')}
      </AppText>
    </EstimateCard>
  );
};

export default ProjectionCard;
