import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { listGoalIdeas } from '../../rules/goalIdeas';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import FormField from './FormField';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The ideas are priced from `pricing`, so they show only for a goal in its currency. */
const GoalFields = ({ form, pricing, currency = pricing.currency }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();

  const applyIdea = ({ id, target }) => {
    form.setValue('goalName', t(`goal.ideas.${id}`), SET_OPTIONS);
    form.setValue(
      'goalTarget',
      formatter.formatAmountInput(target, currency),
      SET_OPTIONS,
    );
  };

  return (
    <>
      <FormField
        control={form.control}
        name="goalName"
        label={t('goal.name')}
        testID="field-goal-name"
      />
      <FormField
        control={form.control}
        name="goalTarget"
        label={t('goal.target')}
        unit={currency}
        inputMode="decimal"
        testID="field-goal-target"
      />
      {currency === pricing.currency && (
        <ChipGroup label={t('goal.ideasLabel')}>
          {listGoalIdeas(pricing).map(idea => (
            <Chip
              key={idea.id}
              role="button"
              label={t(`goal.ideas.${idea.id}`)}
              onPress={() => applyIdea(idea)}
              testID={`goal-idea-${idea.id}`}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
};

export default GoalFields;
