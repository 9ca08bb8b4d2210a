import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPiggyBank } from '@fortawesome/free-solid-svg-icons/faPiggyBank';
import { useTranslation } from 'react-i18next';
import Hero from '../../../components/Hero';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { stepsDownIcon } from '../../../constants/icons';

const FEATURE_ICONS = {
  plan: stepsDownIcon,
  savings: faPiggyBank,
  privacy: faLock,
};

const WelcomeStep = () => {
  const { t } = useTranslation();
  return (
    <Hero title={t('setup.welcome.title')} body={t('setup.welcome.subtitle')}>
      <RowGroup>
        {Object.entries(FEATURE_ICONS).map(([id, icon]) => (
          <ListRow
            key={id}
            icon={icon}
            label={t(`setup.welcome.${id}`)}
            description={t(`setup.welcome.${id}Description`)}
          />
        ))}
      </RowGroup>
    </Hero>
  );
};

export default WelcomeStep;
