import { toggleItem } from '../../utils/toggleItem';
import NewTriggerForm from './NewTriggerForm';
import TriggerChips from './TriggerChips';

/** Picks any number of trigger ids. A trigger that is added here is picked too. */
const MainTriggerFields = ({ value, onChange, submitRef }) => (
  <>
    <TriggerChips
      selectedIds={value}
      onPress={id => onChange(toggleItem(value, id))}
    />
    <NewTriggerForm
      submitRef={submitRef}
      onAdd={id => onChange([...new Set([...value, id])])}
    />
  </>
);

export default MainTriggerFields;
