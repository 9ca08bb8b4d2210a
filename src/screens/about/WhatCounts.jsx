import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import WhatCountsSections from '../../components/WhatCountsSections';

const WhatCounts = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('whatCounts.title')} testID="what-counts">
      <WhatCountsSections />
    </Screen>
  );
};

export default WhatCounts;
