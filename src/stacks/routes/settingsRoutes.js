import Settings from '../../screens/settings/Settings';

export default [{ name: 'Settings', component: Settings }];
