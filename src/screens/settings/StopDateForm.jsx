import { useTranslation } from 'react-i18next';
import RelativeDayField from '../../components/form/RelativeDayField';
import { useParsedForm } from '../../components/form/useParsedForm';
import { useSaveAndClose } from '../../components/form/useSaveAndClose';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getStopDate } from '../../queries/stopDate';
import { addDays } from '../../rules/days';
import { parseInteger } from '../../rules/input/parseInteger';
import FormScreen from './components/FormScreen';

const StopDateForm = () => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const today = useToday();
  const { daysAgo, daysAgoRange } = useQuery(getStopDate, today);
  const form = useParsedForm({
    defaultValues: { daysAgo: String(daysAgo) },
    parsers: { daysAgo: text => parseInteger(text, daysAgoRange) },
  });
  const { dialog, submitForm } = useSaveAndClose(form, values =>
    actions.correctStopDate(addDays(today, -values.daysAgo)),
  );
  return (
    <FormScreen
      title={t('settings.stopDate.title')}
      intro={t('settings.stopDate.intro')}
      dialog={dialog}
      submitForm={submitForm}
    >
      <RelativeDayField
        control={form.control}
        name="daysAgo"
        label={t('setup.stopDate.label')}
        range={daysAgoRange}
        direction={-1}
        testID="field-days-since-stop"
      />
    </FormScreen>
  );
};

export default StopDateForm;
