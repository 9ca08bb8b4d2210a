import { useTranslation } from 'react-i18next';
import { REPLACEMENT_ACTION_IDS } from '../../rules/copingOptions';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';

const ActionChips = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ChipGroup label={label}>
      {REPLACEMENT_ACTION_IDS.map(id => (
        <Chip
          key={id}
          role="radio"
          label={t(`coping.actions.${id}.name`)}
          selected={id === value}
          onPress={() => onChange(id)}
          testID={`action-${id}`}
        />
      ))}
    </ChipGroup>
  );
};

export default ActionChips;
