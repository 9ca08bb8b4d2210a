import Diary from '../../screens/diary/Diary';
import DiaryDayPicker from '../../screens/diary/DiaryDayPicker';
import DiaryEntry from '../../screens/diary/DiaryEntry';
import Milestones from '../../screens/milestones/Milestones';
import Paywall from '../../screens/paywall/Paywall';
import Practice from '../../screens/practices/Practice';
import Practices from '../../screens/practices/Practices';
import { SHEET_OPTIONS } from '../screenOptions';

export default [
  { name: 'Diary', component: Diary },
  { name: 'DiaryDayPicker', component: DiaryDayPicker, options: SHEET_OPTIONS },
  { name: 'DiaryEntry', component: DiaryEntry },
  { name: 'Milestones', component: Milestones },
  { name: 'Paywall', component: Paywall },
  { name: 'Practice', component: Practice },
  { name: 'Practices', component: Practices },
];
