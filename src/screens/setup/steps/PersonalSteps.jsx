import ReasonField from '../../../components/form/ReasonField';
import WakingHoursFields from '../../../components/form/WakingHoursFields';
import ReminderCards from '../../../components/ReminderCards';

export const ReasonStep = ({ form }) => <ReasonField control={form.control} />;

export const WakingHoursStep = ({ form }) => (
  <WakingHoursFields control={form.control} />
);

export const RemindersStep = ({ form, answers }) => (
  <ReminderCards settings={answers} onChange={form.setValue} />
);
