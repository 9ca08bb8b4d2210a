import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Card from './Card';

const SECTION_IDS = ['oneStick', 'otherProducts', 'notMedical', 'independence'];

/** The no-dose-equivalence rule, for setup and for the "What counts" page. */
const WhatCountsSections = () => {
  const { t } = useTranslation();
  return SECTION_IDS.map(id => (
    <Card key={id} className="gap-1">
      <AppText weight="bold" role="heading">
        {t(`whatCounts.${id}.title`)}
      </AppText>
      <AppText color="muted">{t(`whatCounts.${id}.body`)}</AppText>
    </Card>
  ));
};

export default WhatCountsSections;
