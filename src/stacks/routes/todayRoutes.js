import TriggerPicker from '../../screens/today/TriggerPicker';
import { SHEET_OPTIONS } from '../screenOptions';

export default [
  { name: 'TriggerPicker', component: TriggerPicker, options: SHEET_OPTIONS },
];
