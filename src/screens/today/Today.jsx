import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import TabScreen from '../../components/TabScreen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getPlanStatus } from '../../queries/plan';
import CeilingCard from './components/CeilingCard';
import ConfirmPrompts from './components/ConfirmPrompts';
import LastLogRow from './components/LastLogRow';
import LogBar from './components/LogBar';
import NextStep from './components/NextStep';
import StickFreeCard from './components/StickFreeCard';
import WeekStrip from './components/WeekStrip';
import { usePressedReminder } from './usePressedReminder';
import { useResumeSos } from './useResumeSos';

function getTitleKey({ isSteppingDown, daysToQuit }) {
  if (isSteppingDown) {
    return 'today.title.steppingDown';
  }
  return daysToQuit >= 0 ? 'today.title.quitDay' : 'today.title.stopped';
}

// Each child subscribes to what it shows, so a log does not re-render this component.
const Today = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const today = useToday();
  const status = useQuery(getPlanStatus, today);
  useResumeSos();
  usePressedReminder();
  return (
    <TabScreen
      subtitle={formatter.formatDay(today, 'weekdayDayMonth')}
      title={t(getTitleKey(status), { count: Math.abs(status.daysToQuit) })}
      titleTestID="today-title"
      action={
        <IconButton
          icon={faGear}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          testID="open-settings"
        />
      }
      footer={<LogBar isSteppingDown={status.isSteppingDown} />}
    >
      <WeekStrip today={today} />

      {status.isSteppingDown ? (
        <CeilingCard today={today} status={status} />
      ) : (
        <StickFreeCard today={today} />
      )}

      <NextStep />
      <ConfirmPrompts />
      <LastLogRow today={today} />
    </TabScreen>
  );
};

export default Today;
