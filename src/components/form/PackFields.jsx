import { useTranslation } from 'react-i18next';
import FormField from './FormField';

const PackFields = ({ control, currency }) => {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="packSize"
        label={t('pricing.packSize')}
        unit={t('common.sticksUnit')}
        inputMode="numeric"
        testID="field-pack-size"
      />
      <FormField
        control={control}
        name="packPrice"
        label={t('pricing.packPrice')}
        unit={currency}
        inputMode="decimal"
        testID="field-pack-price"
      />
    </>
  );
};

export default PackFields;
