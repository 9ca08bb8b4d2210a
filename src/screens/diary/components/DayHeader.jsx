import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { getDayAccessibilityLabel } from '../../../components/calendar/dayAppearance';
import SplitRow from '../../../components/SplitRow';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { useToday } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { getDayOverview } from '../../../queries/days';
import { hasKnownCount } from '../../../rules/dayDigest';
import { getDayLabel } from '../dayLabel';

const DayHeader = ({ day }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatter } = useServices();
  const today = useToday();
  const overview = useQuery(getDayOverview, day);
  const sticks = t('common.sticks', { count: overview.stickCount });
  return (
    <Touchable
      aria-label={getDayAccessibilityLabel(overview, formatter)}
      className="min-h-11 px-1 pb-2 pt-4"
      onPress={() => navigate('Day', { day })}
      testID={`diary-day-${day}`}
    >
      <SplitRow>
        <AppText variant="heading" className="shrink">
          {getDayLabel(day, today, formatter)}
        </AppText>
        {hasKnownCount(overview) && (
          <AppText
            variant="small"
            weight="medium"
            color={overview.isOver ? 'warm' : 'muted'}
            className="shrink"
          >
            {overview.isOver ? t('diary.overCount', { sticks }) : sticks}
          </AppText>
        )}
      </SplitRow>
    </Touchable>
  );
};

export default memo(DayHeader);
