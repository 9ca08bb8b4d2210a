import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getPastDayCounting } from '../../../queries/pastDays';
import { getPricing } from '../../../queries/savings';

const SavingsLinks = ({ today }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { actions, formatter } = useServices();
  const pricing = useQuery(getPricing, today);
  const pastDays = useQuery(getPastDayCounting);
  return (
    <>
      <RowGroup>
        <ListRow
          label={t('savings.ledger.title')}
          onPress={() => navigate('Ledger')}
          testID="open-ledger"
        />
        <ListRow
          label={t('pricing.title')}
          value={t('pricing.perPack', {
            price: formatter.formatMoney(pricing.packPrice, pricing.currency),
          })}
          onPress={() => navigate('Prices')}
          testID="open-prices"
        />
        {pastDays.dayCount > 0 && (
          <SwitchRow
            label={t('savings.pastDays', { count: pastDays.dayCount })}
            description={t('savings.pastDaysNote')}
            value={pastDays.isCounted}
            onChange={shouldCount =>
              shouldCount ? actions.countPastDays() : actions.uncountPastDays()
            }
            testID="count-past-days"
          />
        )}
        <ListRow
          label={t('whatCounts.title')}
          onPress={() => navigate('WhatCounts')}
          testID="open-what-counts"
        />
      </RowGroup>
      <AppText variant="small" color="muted" className="px-4 text-center">
        {t('savings.otherProducts')}
      </AppText>
    </>
  );
};

export default SavingsLinks;
