import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { listPricingHistory } from '../../queries/pricing';

const Prices = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const today = useToday();
  const pricings = useQuery(listPricingHistory);
  return (
    <Screen
      title={t('pricing.title')}
      footer={
        <Button
          label={t('pricing.change')}
          onPress={() => navigation.navigate('PriceForm')}
          testID="price-change"
        />
      }
    >
      <AppText color="muted">{t('pricing.intro')}</AppText>
      <RowGroup testID="price-history">
        {pricings.map((pricing, index) => (
          <ListRow
            key={pricing.id}
            label={
              index === pricings.length - 1
                ? t('pricing.fromStart')
                : t('pricing.from', {
                    day: formatter.formatDayFrom(pricing.startDate, today),
                  })
            }
            value={formatter.formatMoney(pricing.packPrice, pricing.currency)}
            description={t('pricing.details', {
              packSize: pricing.packSize,
              baselineDaily: pricing.baselineDaily,
            })}
            onPress={() =>
              navigation.navigate(
                'PriceForm',
                index === 0 ? undefined : { earlierPricing: pricing },
              )
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
};

export default Prices;
