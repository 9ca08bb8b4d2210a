import { useTranslation } from 'react-i18next';
import Hero from '../../components/Hero';
import Screen from '../../components/Screen';

const AgeBlocked = () => {
  const { t } = useTranslation();
  return (
    <Screen testID="age-blocked">
      <Hero title={t('setup.blocked.title')} body={t('setup.blocked.body')} />
    </Screen>
  );
};

export default AgeBlocked;
