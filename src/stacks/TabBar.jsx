import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faPiggyBank } from '@fortawesome/free-solid-svg-icons/faPiggyBank';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import AppText from '../components/AppText';
import FocusTapShield from '../components/FocusTapShield';
import Icon from '../components/Icon';
import { MIN_EDGE_INSET } from '../components/ScreenFrame';
import Touchable from '../components/Touchable';
import { stepsDownIcon, sunIcon } from '../constants/icons';
import { useTheme } from '../context/ThemeContext';

const TABS = {
  Today: { id: 'today', icon: sunIcon },
  Plan: { id: 'plan', icon: stepsDownIcon },
  Savings: { id: 'savings', icon: faPiggyBank },
  Progress: { id: 'progress', icon: faChartSimple },
};
// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_COUNT_BEFORE_SOS = 2;

const TabButton = ({ tab, selected, onPress }) => {
  const { t } = useTranslation();
  const color = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={selected}
      className="h-16 flex-1 items-center justify-center gap-1"
      onPress={onPress}
      testID={`tab-${tab.id}`}
    >
      <Icon icon={tab.icon} size={20} color={color} />
      <AppText
        variant="gridLabel"
        weight={selected ? 'bold' : 'medium'}
        color={color}
      >
        {t(`tabs.${tab.id}`)}
      </AppText>
    </Touchable>
  );
};

const SosButton = ({ onPress }) => {
  const { t } = useTranslation();
  return (
    <View className="mb-2.5 rounded-full bg-page p-1">
      <Touchable
        role={TAB_ROLE}
        aria-selected={false}
        aria-label={t('tabs.sosLabel')}
        className="h-[62px] w-[62px] items-center justify-center rounded-full bg-primary"
        onPress={onPress}
        testID="tab-sos"
      >
        <AppText variant="button" weight="black" color="onPrimary">
          {t('tabs.sos')}
        </AppText>
      </Touchable>
    </View>
  );
};

/** The raised SOS button stays inside its parent's bounds, where Android delivers touches. */
const TabBar = ({ state, navigation, insets }) => {
  const { colors } = useTheme();
  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      tab={TABS[route.name]}
      selected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));

  return (
    <View
      className="bg-page px-[4%]"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_EDGE_INSET) }}
    >
      <View role="tablist" className="flex-row items-end px-1">
        <View
          className="absolute inset-x-0 bottom-0 h-16 rounded-full bg-card"
          style={{ boxShadow: `0 4px 16px ${colors.shadow}` }}
        />
        <View className="flex-1 flex-row">
          {tabButtons.slice(0, TAB_COUNT_BEFORE_SOS)}
        </View>
        <SosButton onPress={() => navigation.navigate('Sos')} />
        <View className="flex-1 flex-row">
          {tabButtons.slice(TAB_COUNT_BEFORE_SOS)}
        </View>
      </View>
      <FocusTapShield />
    </View>
  );
};

export default TabBar;
