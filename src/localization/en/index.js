import account from './account.json';
import common from './common.json';
import coping from './coping.json';
import data from './data.json';
import days from './days.json';
import diary from './diary.json';
import errors from './errors.json';
import goal from './goal.json';
import insights from './insights.json';
import milestones from './milestones.json';
import nextStep from './nextStep.json';
import notices from './notices.json';
import paywall from './paywall.json';
import plan from './plan.json';
import practices from './practices.json';
import pricing from './pricing.json';
import quitDay from './quitDay.json';
import recovery from './recovery.json';
import reminders from './reminders.json';
import savings from './savings.json';
import settings from './settings.json';
import setup from './setup.json';
import skips from './skips.json';
import sos from './sos.json';
import tabs from './tabs.json';
import today from './today.json';
import triggers from './triggers.json';
import whatCounts from './whatCounts.json';

export default {
  account,
  common,
  coping,
  data,
  days,
  diary,
  errors,
  goal,
  insights,
  milestones,
  nextStep,
  notices,
  paywall,
  plan,
  practices,
  pricing,
  quitDay,
  recovery,
  reminders,
  savings,
  settings,
  setup,
  skips,
  sos,
  tabs,
  today,
  triggers,
  whatCounts,
};
