import WhatCounts from '../../screens/about/WhatCounts';
import AdjustPlan from '../../screens/plan/AdjustPlan';
import GetReady from '../../screens/plan/GetReady';
import HoldPlan from '../../screens/plan/HoldPlan';
import PlanCalendar from '../../screens/plan/PlanCalendar';
import PlanVersions from '../../screens/plan/PlanVersions';
import SkipForm from '../../screens/plan/SkipForm';
import SlipPlan from '../../screens/plan/SlipPlan';
import TodaySkips from '../../screens/plan/TodaySkips';
import { SHEET_OPTIONS } from '../screenOptions';

export default [
  { name: 'WhatCounts', component: WhatCounts },
  { name: 'AdjustPlan', component: AdjustPlan },
  { name: 'GetReady', component: GetReady },
  { name: 'HoldPlan', component: HoldPlan },
  { name: 'PlanCalendar', component: PlanCalendar },
  { name: 'PlanVersions', component: PlanVersions },
  { name: 'SkipForm', component: SkipForm },
  { name: 'SlipPlan', component: SlipPlan },
  { name: 'TodaySkips', component: TodaySkips, options: SHEET_OPTIONS },
];
