import MainTabs from '../MainTabs';
import accountRoutes from './accountRoutes';
import dayRoutes from './dayRoutes';
import planRoutes from './planRoutes';
import progressRoutes from './progressRoutes';
import savingsRoutes from './savingsRoutes';
import settingsRoutes from './settingsRoutes';
import { AGE_GATE_ROUTES, BLOCKED_ROUTES, SETUP_ROUTES } from './setupRoutes';
import sosRoutes from './sosRoutes';
import todayRoutes from './todayRoutes';

/** A route is the props of a `Stack.Screen`. The first route of a phase is its initial screen. */
export const ROUTES_BY_PHASE = {
  ageGate: AGE_GATE_ROUTES,
  blocked: BLOCKED_ROUTES,
  setup: [...SETUP_ROUTES, ...accountRoutes],
  main: [
    { name: 'Tabs', component: MainTabs },
    ...todayRoutes,
    ...planRoutes,
    ...savingsRoutes,
    ...dayRoutes,
    ...sosRoutes,
    ...progressRoutes,
    ...settingsRoutes,
    ...accountRoutes,
  ],
};
