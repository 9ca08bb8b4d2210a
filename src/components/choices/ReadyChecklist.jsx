import { useTranslation } from 'react-i18next';
import { READY_ITEM_IDS } from '../../rules/copingOptions';
import { toggleItem } from '../../utils/toggleItem';
import OptionRow from '../OptionRow';

const ReadyChecklist = ({ value, onChange }) => {
  const { t } = useTranslation();
  return READY_ITEM_IDS.map(id => (
    <OptionRow
      key={id}
      role="checkbox"
      label={t(`quitDay.ready.items.${id}.name`)}
      description={t(`quitDay.ready.items.${id}.description`)}
      selected={value.includes(id)}
      onPress={() => onChange(toggleItem(value, id))}
      testID={`ready-${id}`}
    />
  ));
};

export default ReadyChecklist;
