import GoalForm from '../../screens/savings/GoalForm';
import GoalReached from '../../screens/savings/GoalReached';
import Ledger from '../../screens/savings/Ledger';
import PriceForm from '../../screens/savings/PriceForm';
import Prices from '../../screens/savings/Prices';
import ReachedGoalSheet from '../../screens/savings/ReachedGoalSheet';
import { SHEET_OPTIONS } from '../screenOptions';

export default [
  { name: 'GoalForm', component: GoalForm },
  { name: 'GoalReached', component: GoalReached },
  { name: 'Ledger', component: Ledger },
  { name: 'PriceForm', component: PriceForm },
  { name: 'Prices', component: Prices },
  { name: 'ReachedGoal', component: ReachedGoalSheet, options: SHEET_OPTIONS },
];
