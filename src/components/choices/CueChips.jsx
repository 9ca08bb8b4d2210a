import { useTranslation } from 'react-i18next';
import { TIME_BLOCK_IDS } from '../../../protocol/records';
import { useQuery } from '../../context/useQuery';
import { getTriggers } from '../../queries/triggers';
import {
  createTimeBlockCue,
  createTriggerCue,
  isSameCue,
} from '../../rules/skips';
import { getCueLabel } from '../../utils/triggerLabel';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import OptionRow from '../OptionRow';

/** Picks the "if" of a skip: `suggestions` first, then every other cue that is not in `takenCues`. */
const CueChips = ({ suggestions, takenCues = [], value, onChange }) => {
  const { t } = useTranslation();
  const triggers = useQuery(getTriggers);
  const listedCues = [...suggestions, ...takenCues];
  const otherCues = [
    ...triggers.map(({ id }) => createTriggerCue(id)),
    ...TIME_BLOCK_IDS.map(createTimeBlockCue),
  ].filter(cue => !listedCues.some(other => isSameCue(other, cue)));

  const getCueId = cue => cue.triggerId ?? cue.timeBlockId;
  const getChoiceProps = cue => ({
    label: getCueLabel(triggers, cue),
    selected: value !== null && isSameCue(cue, value),
    onPress: () =>
      onChange({ triggerId: cue.triggerId, timeBlockId: cue.timeBlockId }),
    testID: `cue-${getCueId(cue)}`,
  });

  return (
    <>
      {suggestions.map(cue => (
        <OptionRow
          key={getCueId(cue)}
          description={
            cue.stickCount === null
              ? t('skips.suggestedFromSetup')
              : t('skips.suggestedFromLogs', { count: cue.stickCount })
          }
          {...getChoiceProps(cue)}
        />
      ))}
      <ChipGroup>
        {otherCues.map(cue => (
          <Chip key={getCueId(cue)} role="radio" {...getChoiceProps(cue)} />
        ))}
      </ChipGroup>
    </>
  );
};

export default CueChips;
