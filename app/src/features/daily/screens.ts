import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';
import { PlanScreen } from './plan-screen';
import { ReportScreen } from './report-screen';

export const dailyScreens = {
  Plan: { path: 'plan', component: PlanScreen },
  Report: { path: 'report', component: ReportScreen },
  PastDays: { path: 'plans', component: lazy(() => import('./past-days-screen')) },
} as const satisfies Screens;
