import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useServices } from '../../../context/ServicesContext';
import { getDay } from '../../../rules/timestamps';

const COUNTED_KINDS = ['dayRecord', 'stickLog', 'cravingLog', 'checkIn'];

const BackupContents = ({ backup }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  return (
    <RowGroup testID="restore-contents">
      <ListRow
        label={t('data.restore.exportedOn')}
        value={formatter.formatDay(getDay(backup.exportedAt), 'dayMonthYear')}
      />
      {COUNTED_KINDS.map(kind => (
        <ListRow
          key={kind}
          label={t(`data.restore.counts.${kind}`)}
          value={formatter.formatNumber(backup.countsByKind[kind] ?? 0)}
          testID={`restore-count-${kind}`}
        />
      ))}
    </RowGroup>
  );
};

export default BackupContents;
