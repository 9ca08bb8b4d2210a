import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getLastLog } from '../../../queries/today';
import { getTriggers } from '../../../queries/triggers';
import { getMinuteOfDay } from '../../../rules/timestamps';
import { getTriggerLabel } from '../../../utils/triggerLabel';

/** Attaches a trigger without a long press or a time limit. */
const LastLogRow = ({ today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatter } = useServices();
  const entry = useQuery(getLastLog, today);
  const triggers = useQuery(getTriggers);
  if (!entry) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        label={t(`today.lastLog.${entry.kind}`, {
          time: formatter.formatTime(getMinuteOfDay(entry.at)),
          context: entry.day === today ? undefined : 'yesterday',
        })}
        value={
          entry.triggerId
            ? getTriggerLabel(triggers, entry.triggerId)
            : t('triggers.attach')
        }
        onPress={() =>
          navigation.navigate('TriggerPicker', { kind: entry.kind, entry })
        }
        testID="last-log"
      />
    </RowGroup>
  );
};

export default LastLogRow;
