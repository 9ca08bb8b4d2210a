import { useTranslation } from 'react-i18next';
import TabScreen from '../../components/TabScreen';

const Plan = () => {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.plan')} />;
};

export default Plan;
