import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import MonthSwitcher from '../../../components/calendar/MonthSwitcher';
import Card from '../../../components/Card';
import SegmentedControl from '../../../components/SegmentedControl';
import { useQuery } from '../../../context/useQuery';
import {
  getCheckInMonthRange,
  getMonthRatings,
  getYearRatings,
} from '../../../queries/checkIns';
import { clampMonth } from '../../../rules/days';
import ChartLegend from './ChartLegend';
import RatingsChart from './RatingsChart';
import YearSwitcher from './YearSwitcher';

const VIEWS = {
  month: { query: getMonthRatings, Switcher: MonthSwitcher },
  year: { query: getYearRatings, Switcher: YearSwitcher },
};

const RatingsCard = ({ today }) => {
  const { t } = useTranslation();
  const range = useQuery(getCheckInMonthRange, today);
  const [view, setView] = useState('month');
  const [browsedMonth, setBrowsedMonth] = useState(null);
  const month = clampMonth(browsedMonth ?? range.max, range);
  const { query, Switcher } = VIEWS[view];
  const points = useQuery(query, month);
  return (
    <Card title={t('insights.ratings.title')}>
      <SegmentedControl
        label={t('insights.ratings.period')}
        options={Object.keys(VIEWS).map(value => ({
          value,
          label: t(`insights.ratings.${value}`),
        }))}
        value={view}
        onChange={setView}
        testID="ratings-view"
      />
      <Switcher month={month} range={range} onChange={setBrowsedMonth} />
      {points.some(point => point.checkInCount > 0) ? (
        <>
          <RatingsChart points={points} view={view} />
          <ChartLegend
            filledLabel={t('insights.ratings.mood')}
            outlinedLabel={t('insights.ratings.confidence')}
          />
        </>
      ) : (
        <AppText color="muted">
          {t('insights.ratings.empty', { context: view })}
        </AppText>
      )}
    </Card>
  );
};

export default RatingsCard;
