import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import HistoryCalendar from './components/HistoryCalendar';

const PlanCalendar = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('plan.calendar.title')}>
      <HistoryCalendar />
    </Screen>
  );
};

export default PlanCalendar;
