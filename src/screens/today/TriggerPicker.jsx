import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import NewTriggerForm from '../../components/choices/NewTriggerForm';
import TriggerChips from '../../components/choices/TriggerChips';
import Sheet from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../context/useQuery';
import { getEntryTriggerId } from '../../queries/triggers';

/** Sets the trigger of `params.entry` or, without one, logs a new entry of `params.kind`. */
const TriggerPicker = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const selectedId = useQuery(getEntryTriggerId, params.entry);
  const logEntry =
    params.kind === 'stickLog' ? actions.logStick : actions.logCraving;

  const selectTrigger = triggerId => {
    const result = params.entry
      ? actions.setEntryTrigger(params.entry, triggerId)
      : logEntry({ triggerId });
    if (result.ok) {
      navigation.goBack();
    }
  };

  return (
    <Sheet
      title={t('triggers.title')}
      subtitle={t(
        `triggers.${params.entry ? 'attachTo' : 'logs'}.${params.kind}`,
      )}
      testID="trigger-picker"
    >
      <TriggerChips
        role="radio"
        selectedIds={[selectedId]}
        onPress={selectTrigger}
      />
      <NewTriggerForm onAdd={selectTrigger} />
      <Button
        label={t(params.entry ? 'triggers.none' : 'triggers.logWithout')}
        variant="link"
        size="small"
        onPress={() => selectTrigger(null)}
        testID="trigger-none"
      />
    </Sheet>
  );
};

export default TriggerPicker;
