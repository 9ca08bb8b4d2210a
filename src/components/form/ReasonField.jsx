import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../protocol/limits';
import FormField from './FormField';

const ReasonField = ({ control }) => {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="reason"
      label={t('coping.reason')}
      hint={t('coping.reasonHint', { maxLength: MAX_LENGTHS.reason })}
      multiline
      testID="field-reason"
    />
  );
};

export default ReasonField;
