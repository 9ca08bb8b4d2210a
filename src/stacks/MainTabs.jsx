import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { UpdateTiming } from '../context/UpdateTiming';
import Insights from '../screens/insights/Insights';
import Plan from '../screens/plan/Plan';
import Savings from '../screens/savings/Savings';
import Today from '../screens/today/Today';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;
// Insights recounts a week of entries, which must not delay the paint after a log.
const renderDeferred = ({ children }) => (
  <UpdateTiming isDeferred>{children}</UpdateTiming>
);

const MainTabs = () => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenOptions={{ headerShown: false, freezeOnBlur: true }}
  >
    <Tabs.Screen name="Today" component={Today} />
    <Tabs.Screen name="Plan" component={Plan} />
    <Tabs.Screen name="Savings" component={Savings} />
    <Tabs.Screen name="Progress" component={Insights} layout={renderDeferred} />
  </Tabs.Navigator>
);

export default MainTabs;
