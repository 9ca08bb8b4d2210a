import DayReview from '../../screens/days/DayReview';
import DaySheet from '../../screens/days/DaySheet';
import { SHEET_OPTIONS } from '../screenOptions';

export default [
  { name: 'DayReview', component: DayReview },
  { name: 'Day', component: DaySheet, options: SHEET_OPTIONS },
];
