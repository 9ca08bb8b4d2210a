import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { UpdateTiming } from '../context/UpdateTiming';
import Insights from '../screens/insights/Insights';
import Plan from '../screens/plan/Plan';
import Savings from '../screens/savings/Savings';
import Today from '../screens/today/Today';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;
// A log changes something on every tab. Only Today's count opts out, so it paints first.
const renderDeferred = ({ children }) => (
  <UpdateTiming isDeferred>{children}</UpdateTiming>
);

const MainTabs = () => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenLayout={renderDeferred}
    screenOptions={{ headerShown: false, freezeOnBlur: true }}
  >
    <Tabs.Screen name="Today" component={Today} />
    <Tabs.Screen name="Plan" component={Plan} />
    <Tabs.Screen name="Savings" component={Savings} />
    <Tabs.Screen name="Progress" component={Insights} />
  </Tabs.Navigator>
);

export default MainTabs;
