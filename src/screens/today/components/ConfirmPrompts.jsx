import { useNow } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { listPromptedDays } from '../../../queries/today';
import ConfirmDayCard from './ConfirmDayCard';

const ConfirmPrompts = () => {
  const now = useNow();
  return useQuery(listPromptedDays, now).map(day => (
    <ConfirmDayCard
      key={day}
      day={day}
      dayName={day === now.day ? 'today' : 'yesterday'}
    />
  ));
};

export default ConfirmPrompts;
