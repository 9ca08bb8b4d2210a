import ActionChips from '../../../components/choices/ActionChips';
import CueChips from '../../../components/choices/CueChips';
import NewTriggerForm from '../../../components/choices/NewTriggerForm';
import ReadyChecklist from '../../../components/choices/ReadyChecklist';
import SlipMoveOptions from '../../../components/choices/SlipMoveOptions';
import TriggerChips from '../../../components/choices/TriggerChips';
import SkipSentenceCard from '../../../components/SkipSentenceCard';
import { useQuery } from '../../../context/useQuery';
import { getTriggers } from '../../../queries/triggers';
import { isSameCue, suggestSkipCues } from '../../../rules/skips';
import { toggleItem } from '../../../utils/toggleItem';

export const TriggersStep = ({ bindField }) => {
  const { value, onChange } = bindField('mainTriggerIds');
  return (
    <>
      <TriggerChips
        selectedIds={value}
        onPress={id => onChange(toggleItem(value, id))}
      />
      <NewTriggerForm onAdd={id => onChange([...new Set([...value, id])])} />
    </>
  );
};

export const FavoriteActionStep = ({ bindField }) => (
  <ActionChips {...bindField('favoriteActionId')} />
);

export const FirstSkipStep = ({ answers, bindField }) => {
  const triggers = useQuery(getTriggers);
  const { value, onChange } = bindField('skipCue');
  const suggestions = suggestSkipCues({
    sticks: [],
    skips: [],
    triggers,
    mainTriggerIds: answers.mainTriggerIds,
  });
  return (
    <>
      <CueChips
        suggestions={suggestions}
        value={value}
        onChange={cue => onChange(value && isSameCue(cue, value) ? null : cue)}
      />
      {value && (
        <SkipSentenceCard
          skip={{ ...value, actionId: answers.favoriteActionId }}
        />
      )}
    </>
  );
};

export const SlipPlanStep = ({ bindField }) => (
  <SlipMoveOptions {...bindField('slipMoveId')} />
);

export const GetReadyStep = ({ bindField }) => (
  <ReadyChecklist {...bindField('checkedReadyItemIds')} />
);
