import AgeBlocked from '../../screens/ageGate/AgeBlocked';
import AgeGate from '../../screens/ageGate/AgeGate';
import Restore from '../../screens/data/Restore';
import HaveRecords from '../../screens/setup/HaveRecords';
import Setup from '../../screens/setup/Setup';

export const AGE_GATE_ROUTES = [{ name: 'AgeGate', component: AgeGate }];

export const BLOCKED_ROUTES = [{ name: 'AgeBlocked', component: AgeBlocked }];

export const SETUP_ROUTES = [
  { name: 'Setup', component: Setup },
  { name: 'HaveRecords', component: HaveRecords },
  { name: 'Restore', component: Restore },
];
