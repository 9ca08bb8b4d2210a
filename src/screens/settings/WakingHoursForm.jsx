import { useTranslation } from 'react-i18next';
import WakingHoursFields from '../../components/form/WakingHoursFields';
import { parseSleepMinute } from '../../rules/input/fieldParsers';
import FormScreen from './components/FormScreen';
import { useProfileForm } from './useProfileForm';

const WakingHoursForm = () => {
  const { t } = useTranslation();
  const { form, ...screenProps } = useProfileForm(
    ({ wakeMinute, sleepMinute }) => ({ wakeMinute, sleepMinute }),
    { sleepMinute: parseSleepMinute },
  );
  return (
    <FormScreen
      title={t('settings.wakingHours.title')}
      intro={t('settings.wakingHours.intro')}
      {...screenProps}
    >
      <WakingHoursFields control={form.control} />
    </FormScreen>
  );
};

export default WakingHoursForm;
