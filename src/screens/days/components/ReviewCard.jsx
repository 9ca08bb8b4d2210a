import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../../protocol/limits';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SegmentedControl from '../../../components/SegmentedControl';
import SplitRow from '../../../components/SplitRow';
import Stepper from '../../../components/Stepper';
import { countRemovedTimedSticks } from '../../../rules/confirmation';
import {
  createCountAnswer,
  getSuggestedCount,
  SKIPPED_ANSWER,
} from '../../../rules/dayReview';

const COUNT_RANGE = { ...RANGES.dayStickCount, min: 1 };

function getChoiceId(answer) {
  if (answer.status === 'skipped') {
    return 'skip';
  }
  return answer.stickCount === 0 ? 'zero' : 'count';
}

const ReviewCard = ({
  title,
  overview,
  answer,
  onAnswer,
  isHighlighted = false,
  testID,
}) => {
  const { t } = useTranslation();
  const hasSticks = overview.stickCount > 0;
  const choiceId = answer && getChoiceId(answer);
  const answersByChoiceId = {
    zero: createCountAnswer(0),
    count: createCountAnswer(getSuggestedCount(overview)),
    skip: SKIPPED_ANSWER,
  };
  const options = [
    ...(hasSticks ? [] : [{ value: 'zero', label: t('days.stickFree') }]),
    { value: 'count', label: t(hasSticks ? 'days.confirm' : 'days.about') },
    { value: 'skip', label: t('days.skip') },
  ];
  const removedCount =
    choiceId === 'count'
      ? countRemovedTimedSticks(overview, answer.stickCount)
      : 0;
  return (
    <Card
      className={`mx-4 mb-3 gap-3 border-2 ${isHighlighted ? 'border-primary' : 'border-card'}`}
    >
      <SplitRow>
        <AppText weight="bold" className="shrink">
          {title}
        </AppText>
        {!isHighlighted && (
          <AppText variant="small" color="muted">
            {t('days.review.logged', { count: overview.stickCount })}
          </AppText>
        )}
      </SplitRow>
      <SegmentedControl
        label={title}
        options={options}
        value={choiceId}
        onChange={id => onAnswer(answersByChoiceId[id])}
        testID={testID}
      />
      {choiceId === 'count' && (
        <Stepper
          label={title}
          value={answer.stickCount}
          valueText={t('common.sticks', { count: answer.stickCount })}
          range={COUNT_RANGE}
          onChange={count => onAnswer(createCountAnswer(count))}
          testID={testID}
        />
      )}
      {removedCount > 0 && (
        <AppText variant="small" color="muted">
          {t('days.removalHint', { count: removedCount })}
        </AppText>
      )}
    </Card>
  );
};

export default ReviewCard;
