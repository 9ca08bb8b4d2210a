import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getSavingsFormula } from '../../queries/ledger';
import { getPricing } from '../../queries/savings';
import FormulaCard from './components/FormulaCard';
import LedgerMonth from './components/LedgerMonth';

const Ledger = () => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const { baselineDaily, packSize, packPrice, currency } = useQuery(
    getPricing,
    useToday(),
  );
  const formula = useQuery(getSavingsFormula);
  return (
    <Screen title={t('savings.ledger.title')}>
      <Card tone="tint" className="gap-1">
        <AppText>{t('savings.ledger.ruleLead')}</AppText>
        <AppText variant="heading" testID="ledger-rule">
          {t('savings.ledger.rule', {
            baselineDaily,
            packSize,
            price: formatter.formatMoney(packPrice, currency),
          })}
        </AppText>
        <AppText variant="small" color="muted">
          {t('savings.ledger.ruleNote')}
        </AppText>
      </Card>
      {formula.monthRange ? (
        <>
          <FormulaCard formula={formula} />
          <LedgerMonth monthRange={formula.monthRange} />
        </>
      ) : (
        <EmptyState
          icon={faCalendarCheck}
          title={t('savings.ledger.emptyTitle')}
          body={t('savings.ledger.emptyBody')}
        />
      )}
      <AppText variant="small" color="muted" className="px-4 text-center">
        {t('savings.otherProducts')}
      </AppText>
    </Screen>
  );
};

export default Ledger;
