import { useTranslation } from 'react-i18next';
import TabScreen from '../../components/TabScreen';

const Savings = () => {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.savings')} />;
};

export default Savings;
