import { useTranslation } from 'react-i18next';
import ReasonField from '../../components/form/ReasonField';
import { parseReason } from '../../rules/input/fieldParsers';
import FormScreen from './components/FormScreen';
import { useProfileForm } from './useProfileForm';

const ReasonForm = () => {
  const { t } = useTranslation();
  const { form, ...screenProps } = useProfileForm(
    ({ reason }) => ({ reason: reason ?? '' }),
    { reason: parseReason },
  );
  return (
    <FormScreen
      title={t('settings.reasonTitle')}
      intro={t('setup.reason.subtitle')}
      {...screenProps}
    >
      <ReasonField control={form.control} />
    </FormScreen>
  );
};

export default ReasonForm;
