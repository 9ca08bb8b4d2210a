import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';

const ICONS_BY_SCOPE = { synced: faArrowsRotate, local: faLock };

const SyncScope = () => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {Object.entries(ICONS_BY_SCOPE).map(([scope, icon]) => (
        <ListRow
          key={scope}
          icon={icon}
          label={t(`account.scope.${scope}.title`)}
          description={t(`account.scope.${scope}.body`)}
        />
      ))}
    </RowGroup>
  );
};

export default SyncScope;
