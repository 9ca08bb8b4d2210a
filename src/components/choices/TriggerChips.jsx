import { useQuery } from '../../context/useQuery';
import { getTriggers } from '../../queries/triggers';
import { getTriggerLabel } from '../../utils/triggerLabel';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';

const TriggerChips = ({ label, role, selectedIds, onPress }) => {
  const triggers = useQuery(getTriggers);
  return (
    <ChipGroup label={label}>
      {triggers.map(({ id }) => (
        <Chip
          key={id}
          role={role}
          label={getTriggerLabel(triggers, id)}
          selected={selectedIds.includes(id)}
          onPress={() => onPress(id)}
          testID={`trigger-${id}`}
        />
      ))}
    </ChipGroup>
  );
};

export default TriggerChips;
