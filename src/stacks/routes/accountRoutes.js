import Account from '../../screens/account/Account';
import CodeForm from '../../screens/account/CodeForm';
import DeleteAccount from '../../screens/account/DeleteAccount';
import OtherAccount from '../../screens/account/OtherAccount';
import DeleteData from '../../screens/data/DeleteData';

export default [
  { name: 'Account', component: Account },
  { name: 'CodeForm', component: CodeForm },
  { name: 'DeleteAccount', component: DeleteAccount },
  { name: 'OtherAccount', component: OtherAccount },
  // The routes of Settings are not mounted during setup.
  { name: 'DeleteDataBeforeSignIn', component: DeleteData },
];
