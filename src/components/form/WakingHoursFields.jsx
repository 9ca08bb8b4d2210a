import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../Card';
import FieldError from '../FieldError';
import TimePicker from '../TimePicker';

const WakingHoursFields = ({ control }) => {
  const { t } = useTranslation();
  const wake = useController({
    control,
    name: 'wakeMinute',
    rules: { deps: ['sleepMinute'] },
  });
  const sleep = useController({ control, name: 'sleepMinute' });
  return (
    <>
      <Card title={t('plan.pacing.wake')}>
        <TimePicker
          label={t('plan.pacing.wake')}
          minuteOfDay={wake.field.value}
          onChange={wake.field.onChange}
          testID="wake-time"
        />
      </Card>
      <Card title={t('plan.pacing.sleep')}>
        <TimePicker
          label={t('plan.pacing.sleep')}
          minuteOfDay={sleep.field.value}
          onChange={sleep.field.onChange}
          testID="sleep-time"
        />
        {sleep.fieldState.error && (
          <FieldError message={sleep.fieldState.error.message} />
        )}
      </Card>
    </>
  );
};

export default WakingHoursFields;
