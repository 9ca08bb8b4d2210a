import { useSyncStatus } from '../../context/useSyncStatus';
import AccountOverview from './components/AccountOverview';
import AddressForm from './components/AddressForm';
import PlanChoice from './components/PlanChoice';
import SyncUnavailable from './components/SyncUnavailable';

const SCREENS_BY_STATUS = {
  unavailable: SyncUnavailable,
  off: AddressForm,
  expired: AddressForm,
  choosePlan: PlanChoice,
};

const Account = () => {
  const { status } = useSyncStatus();
  const StatusScreen = SCREENS_BY_STATUS[status] ?? AccountOverview;
  return <StatusScreen />;
};

export default Account;
