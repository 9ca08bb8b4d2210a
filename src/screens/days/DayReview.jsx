import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { getDayReview } from '../../queries/dayReview';
import {
  createAnswersAsLogged,
  getSharedAnswer,
  listReviewAnswers,
} from '../../rules/dayReview';
import ReviewCard from './components/ReviewCard';
import ReviewResult from './components/ReviewResult';

const DayReview = ({ navigation }) => {
  const { t } = useTranslation();
  const { actions, formatter } = useServices();
  const today = useToday();
  const { overviews, earlierDayCount } = useQuery(getDayReview, today);
  const [answersByDay, setAnswersByDay] = useState({});
  const [savedDays, setSavedDays] = useState(null);
  const { dialog } = useDiscardGuard(Object.keys(answersByDay).length > 0);
  const answers = listReviewAnswers(overviews, answersByDay);
  const loggedDays = overviews.filter(
    ({ day, stickCount }) => stickCount > 0 && !(day in answersByDay),
  );
  const emptyDays = overviews.filter(overview => overview.stickCount === 0);

  const setAnswer = (targets, answer) =>
    setAnswersByDay({
      ...answersByDay,
      ...Object.fromEntries(targets.map(({ day }) => [day, answer])),
    });

  const saveAnswers = () => {
    if (actions.answerDays(answers).ok) {
      setAnswersByDay({});
      setSavedDays(answers.map(({ day }) => day));
    }
  };

  if (savedDays || overviews.length === 0) {
    return (
      <ReviewResult
        savedDays={savedDays}
        openDayCount={overviews.length + earlierDayCount}
        onContinue={() => setSavedDays(null)}
        onDone={() => navigation.goBack()}
      />
    );
  }

  const header = (
    <View>
      <AppText color="muted" className="px-4 pb-3">
        {t('days.review.intro')}
      </AppText>
      {overviews.some(overview => overview.stickCount > 0) && (
        <Button
          label={t('days.review.asLogged', { count: loggedDays.length })}
          variant="secondary"
          size="small"
          className="mx-4 mb-3"
          disabled={loggedDays.length === 0}
          onPress={() =>
            setAnswersByDay({
              ...answersByDay,
              ...createAnswersAsLogged(loggedDays),
            })
          }
          testID="review-as-logged"
        />
      )}
      {emptyDays.length > 1 && (
        <ReviewCard
          title={t('days.review.allEmpty', { count: emptyDays.length })}
          overview={{ ...emptyDays[0], ceiling: null }}
          answer={getSharedAnswer(emptyDays, answersByDay)}
          onAnswer={answer => setAnswer(emptyDays, answer)}
          isHighlighted
          testID="review-all"
        />
      )}
    </View>
  );

  const renderDay = ({ item }) => (
    <ReviewCard
      title={formatter.formatDayFrom(item.day, today, 'weekdayDayMonth')}
      overview={item}
      answer={answersByDay[item.day]}
      onAnswer={answer => setAnswer([item], answer)}
      testID={`review-${item.day}`}
    />
  );

  return (
    <Screen
      title={t('days.review.title')}
      scroll={false}
      dialog={dialog}
      footer={
        <Button
          label={t('days.review.save', { count: answers.length })}
          disabled={answers.length === 0}
          onPress={saveAnswers}
          testID="review-save"
        />
      }
    >
      <FlashList
        data={overviews}
        renderItem={renderDay}
        keyExtractor={item => item.day}
        ListHeaderComponent={header}
      />
    </Screen>
  );
};

export default DayReview;
