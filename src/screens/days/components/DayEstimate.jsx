import EstimateCard from '../../../components/EstimateCard';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getDaySavings } from '../../../queries/savings';

const DayEstimate = ({ day, stickCount, label }) => {
  const { formatter } = useServices();
  const { amount, pricing } = useQuery(getDaySavings, day, stickCount);
  return (
    <EstimateCard
      label={label}
      value={formatter.formatMoney(amount, pricing.currency)}
      testID="day-estimate"
    />
  );
};

export default DayEstimate;
