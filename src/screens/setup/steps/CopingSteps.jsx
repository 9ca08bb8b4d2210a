import ActionChips from '../../../components/choices/ActionChips';
import CueChips from '../../../components/choices/CueChips';
import MainTriggerFields from '../../../components/choices/MainTriggerFields';
import ReadyChecklist from '../../../components/choices/ReadyChecklist';
import SlipMoveOptions from '../../../components/choices/SlipMoveOptions';
import SkipSentenceCard from '../../../components/SkipSentenceCard';
import { useQuery } from '../../../context/useQuery';
import { getTriggers } from '../../../queries/triggers';
import { isSameCue, suggestSkipCues } from '../../../rules/skips';

export const TriggersStep = ({ bindField, subformRef }) => (
  <MainTriggerFields submitRef={subformRef} {...bindField('mainTriggerIds')} />
);

export const FavoriteActionStep = ({ bindField }) => (
  <ActionChips {...bindField('favoriteActionId')} />
);

export const FirstSkipStep = ({ answers, bindField }) => {
  const triggers = useQuery(getTriggers);
  const { value, onChange } = bindField('skipCue');
  const suggestions = suggestSkipCues({
    dailyCounts: [],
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
