import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import MonthSwitcher from '../../../components/calendar/MonthSwitcher';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getLedgerMonth } from '../../../queries/ledger';
import { clampMonth } from '../../../rules/days';
import TotalRow from './TotalRow';

const LedgerMonth = ({ monthRange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatter } = useServices();
  const [browsedMonth, setBrowsedMonth] = useState(monthRange.max);
  const month = clampMonth(browsedMonth, monthRange);
  const { rows, totals } = useQuery(getLedgerMonth, month);
  return (
    <Card className="gap-1">
      <View className="-mx-2.5 -mt-2.5">
        <MonthSwitcher
          month={month}
          range={monthRange}
          onChange={setBrowsedMonth}
        />
      </View>
      {rows.length === 0 && (
        <AppText color="muted" className="text-center">
          {t('savings.ledger.emptyMonth')}
        </AppText>
      )}
      {rows.map(({ day, stickCount, pricing, amount }) => (
        <ListRow
          key={day}
          label={formatter.formatDay(day, 'shortWeekdayDayMonth')}
          value={formatter.formatExactMoney(amount, pricing.currency)}
          description={t(
            stickCount > pricing.baselineDaily
              ? 'savings.ledger.rowAboveUsual'
              : 'savings.ledger.row',
            {
              baselineDaily: pricing.baselineDaily,
              stickCount,
              price: formatter.formatMoney(pricing.packPrice, pricing.currency),
              packSize: pricing.packSize,
            },
          )}
          onPress={() => navigation.navigate('Day', { day })}
          testID={`ledger-${day}`}
        />
      ))}
      {totals.map(({ amount, currency }) => (
        <TotalRow
          key={currency}
          label={t('savings.ledger.monthTotal')}
          value={formatter.formatExactMoney(amount, currency)}
          testID="ledger-month-total"
        />
      ))}
    </Card>
  );
};

export default LedgerMonth;
