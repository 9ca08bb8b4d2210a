import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EstimateCard from '../../components/EstimateCard';
import CurrencyField from '../../components/form/CurrencyField';
import FormField from '../../components/form/FormField';
import PackFields from '../../components/form/PackFields';
import { useParsedForm } from '../../components/form/useParsedForm';
import { useSaveAndClose } from '../../components/form/useSaveAndClose';
import OptionRow from '../../components/OptionRow';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import {
  canCorrectCurrency,
  previewPricingCorrection,
} from '../../queries/pricing';
import { getPricing } from '../../queries/savings';
import { createPricingParsers } from '../../rules/input/fieldParsers';
import { parseFields } from '../../rules/input/parseFields';

const CorrectionPreview = ({
  pricing,
  values: { baselineDaily, packSize, packPrice, currency },
}) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const corrected = useMemo(
    () => ({ ...pricing, baselineDaily, packSize, packPrice, currency }),
    [pricing, baselineDaily, packSize, packPrice, currency],
  );
  const { currentAmount, correctedAmount } = useQuery(
    previewPricingCorrection,
    corrected,
  );
  return (
    <EstimateCard
      label={t('pricing.correctedTotal', {
        amount: formatter.formatMoney(currentAmount, currency),
      })}
      value={formatter.formatMoney(correctedAmount, currency)}
      testID="price-new-total"
    />
  );
};

/** Changes the current pricing, or corrects `route.params.earlierPricing`. */
const PriceForm = ({ route }) => {
  const { t } = useTranslation();
  const { actions, formatter } = useServices();
  const earlierPricing = route.params?.earlierPricing;
  const currentPricing = useQuery(getPricing, useToday());
  const pricing = earlierPricing ?? currentPricing;
  const isCurrencyCorrectable = useQuery(canCorrectCurrency, pricing);
  const [isCorrection, setIsCorrection] = useState(Boolean(earlierPricing));
  const parsers = createPricingParsers(formatter.parseMoney, {
    fixedCurrency:
      isCorrection && !isCurrencyCorrectable ? pricing.currency : null,
  });
  const form = useParsedForm({
    defaultValues: {
      baselineDaily: String(pricing.baselineDaily),
      packSize: String(pricing.packSize),
      packPrice: formatter.formatAmountInput(
        pricing.packPrice,
        pricing.currency,
      ),
      currency: pricing.currency,
    },
    parsers,
  });
  const { values, isValid } = parseFields(form.watch(), parsers);
  const { dialog, submitForm } = useSaveAndClose(form, fields =>
    isCorrection
      ? actions.correctPricing(pricing.id, fields)
      : actions.changePricingFromToday(fields),
  );

  return (
    <Screen
      title={t(earlierPricing ? 'pricing.correction' : 'pricing.change')}
      dialog={dialog}
      footer={
        <Button
          label={t('common.save')}
          onPress={submitForm}
          testID="price-save"
        />
      }
    >
      {!earlierPricing && (
        <>
          <OptionRow
            label={t('pricing.fromToday')}
            description={t('pricing.fromTodayNote')}
            selected={!isCorrection}
            onPress={() => setIsCorrection(false)}
            testID="price-from-today"
          />
          <OptionRow
            label={t('pricing.correction')}
            description={t('pricing.correctionNote')}
            selected={isCorrection}
            onPress={() => setIsCorrection(true)}
            testID="price-correction"
          />
        </>
      )}
      {earlierPricing && (
        <AppText color="muted">{t('pricing.correctionNote')}</AppText>
      )}
      <PackFields control={form.control} currency={values.currency} />
      {isCorrection && isValid && (
        <CorrectionPreview pricing={pricing} values={values} />
      )}
      <FormField
        control={form.control}
        name="baselineDaily"
        label={t('pricing.baselineDaily')}
        hint={t('pricing.baselineHint')}
        unit={t('common.sticksUnit')}
        inputMode="numeric"
        testID="field-baseline"
      />
      <CurrencyField control={form.control} hint={t('pricing.currencyHint')} />
    </Screen>
  );
};

export default PriceForm;
