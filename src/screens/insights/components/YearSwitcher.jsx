import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { monthsInYear } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { useChangeAnnouncement } from '../../../components/useAnnouncement';
import { addMonths, clampMonth, getYear } from '../../../rules/days';

/** Moves `month` by whole years within `range`. It takes the props of `MonthSwitcher`. */
const YearSwitcher = ({ month, range, onChange }) => {
  const { t } = useTranslation();
  const year = getYear(month);
  useChangeAnnouncement(year);
  const addYears = yearCount =>
    onChange(clampMonth(addMonths(month, yearCount * monthsInYear), range));
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={faChevronLeft}
        label={t('common.previousYear')}
        disabled={year === getYear(range.min)}
        onPress={() => addYears(-1)}
        testID="previous-year"
      />
      <AppText variant="button" role="heading">
        {year}
      </AppText>
      <IconButton
        icon={faChevronRight}
        label={t('common.nextYear')}
        disabled={year === getYear(range.max)}
        onPress={() => addYears(1)}
      />
    </View>
  );
};

export default YearSwitcher;
