import WhatCountsSections from '../../../components/WhatCountsSections';
import {
  FavoriteActionStep,
  FirstSkipStep,
  GetReadyStep,
  SlipPlanStep,
  TriggersStep,
} from './CopingSteps';
import CurrencyStep from './CurrencyStep';
import { CountPastDaysStep, GoalStep, PackStep } from './MoneySteps';
import { ReasonStep, RemindersStep, WakingHoursStep } from './PersonalSteps';
import {
  BaselineStep,
  ModeStep,
  QuitDateStep,
  SticksTodayStep,
  StopDateStep,
} from './PlanSteps';
import StaircaseStep from './StaircaseStep';
import SummaryStep from './SummaryStep';
import WelcomeStep from './WelcomeStep';

/** Each receives the `form`, the parsed `answers`, and `bindField(name)`, which returns `{ value, onChange }`. */
export const STEP_COMPONENTS = {
  welcome: WelcomeStep,
  mode: ModeStep,
  whatCounts: WhatCountsSections,
  baseline: BaselineStep,
  currency: CurrencyStep,
  pack: PackStep,
  quitDate: QuitDateStep,
  staircase: StaircaseStep,
  sticksToday: SticksTodayStep,
  getReady: GetReadyStep,
  stopDate: StopDateStep,
  countPastDays: CountPastDaysStep,
  reason: ReasonStep,
  goal: GoalStep,
  triggers: TriggersStep,
  favoriteAction: FavoriteActionStep,
  firstSkip: FirstSkipStep,
  slipPlan: SlipPlanStep,
  wakingHours: WakingHoursStep,
  reminders: RemindersStep,
  summary: SummaryStep,
};
