import { useTranslation } from 'react-i18next';
import FormField from './FormField';

const CurrencyField = ({ control, hint }) => {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="currency"
      label={t('pricing.currency')}
      hint={hint}
      autoCapitalize="characters"
      autoCorrect={false}
      testID="field-currency"
    />
  );
};

export default CurrencyField;
