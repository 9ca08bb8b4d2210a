import Sos from '../../screens/sos/Sos';
import { FULL_SCREEN_OPTIONS } from '../screenOptions';

export default [{ name: 'Sos', component: Sos, options: FULL_SCREEN_OPTIONS }];
