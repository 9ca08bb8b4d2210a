import DeleteData from '../../screens/data/DeleteData';
import Privacy from '../../screens/data/Privacy';
import Restore from '../../screens/data/Restore';
import FavoriteActionForm from '../../screens/settings/FavoriteActionForm';
import ReasonForm from '../../screens/settings/ReasonForm';
import Settings from '../../screens/settings/Settings';
import Skips from '../../screens/settings/Skips';
import TriggerForm from '../../screens/settings/TriggerForm';
import Triggers from '../../screens/settings/Triggers';
import WakingHoursForm from '../../screens/settings/WakingHoursForm';

export default [
  { name: 'DeleteData', component: DeleteData },
  { name: 'Privacy', component: Privacy },
  { name: 'Restore', component: Restore },
  { name: 'FavoriteActionForm', component: FavoriteActionForm },
  { name: 'ReasonForm', component: ReasonForm },
  { name: 'Settings', component: Settings },
  { name: 'Skips', component: Skips },
  { name: 'TriggerForm', component: TriggerForm },
  { name: 'Triggers', component: Triggers },
  { name: 'WakingHoursForm', component: WakingHoursForm },
];
