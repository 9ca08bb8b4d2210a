import { faAnglesLeft } from '@fortawesome/free-solid-svg-icons/faAnglesLeft';
import { faAnglesRight } from '@fortawesome/free-solid-svg-icons/faAnglesRight';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { monthsInYear } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { addMonths, clampMonth } from '../../rules/days';
import AppText from '../AppText';
import IconButton from '../IconButton';
import { useChangeAnnouncement } from '../useAnnouncement';

/** Moves `month` within `range`. A range of over a year also gets year buttons. */
const MonthSwitcher = ({ month, range, onChange }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const hasYearButtons = addMonths(range.min, monthsInYear) < range.max;
  const title = formatter.formatDay(
    month,
    hasYearButtons ? 'shortMonthYear' : 'monthYear',
  );
  useChangeAnnouncement(title);

  const renderButton = (icon, name, monthCount) => {
    const targetMonth = clampMonth(addMonths(month, monthCount), range);
    return (
      <IconButton
        icon={icon}
        label={t(`common.${name}`)}
        disabled={targetMonth === month}
        onPress={() => onChange(targetMonth)}
      />
    );
  };

  return (
    <View className="flex-row items-center">
      {hasYearButtons &&
        renderButton(faAnglesLeft, 'previousYear', -monthsInYear)}
      {renderButton(faChevronLeft, 'previousMonth', -1)}
      <AppText
        variant="button"
        role="heading"

        className="flex-1 text-center"
      >
        {title}
      </AppText>
      {renderButton(faChevronRight, 'nextMonth', 1)}
      {hasYearButtons && renderButton(faAnglesRight, 'nextYear', monthsInYear)}
    </View>
  );
};

export default MonthSwitcher;
