import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';

const SECTION_IDS = ['phone', 'account', 'neverSent', 'exports', 'tracking'];

const Privacy = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('data.privacy.title')} testID="privacy">
      {SECTION_IDS.map(id => (
        <Card key={id} title={t(`data.privacy.${id}.title`)} className="gap-1">
          <AppText color="muted">{t(`data.privacy.${id}.body`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
};

export default Privacy;
