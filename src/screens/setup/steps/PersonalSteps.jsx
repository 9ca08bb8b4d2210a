import ReasonField from '../../../components/form/ReasonField';
import WakingHoursFields from '../../../components/form/WakingHoursFields';
import ReminderCard from '../../../components/ReminderCard';

export const ReasonStep = ({ form }) => <ReasonField control={form.control} />;

export const WakingHoursStep = ({ form }) => (
  <WakingHoursFields control={form.control} />
);

export const RemindersStep = ({ form, answers }) => (
  <>
    <ReminderCard
      reminderId="morning"
      settings={answers}
      onChange={form.setValue}
    />
    <ReminderCard
      reminderId="evening"
      settings={answers}
      onChange={form.setValue}
    />
  </>
);
