import type { Role } from '@tam/core/company/roles';
import type { Looks } from './portrait';

// Who works at the demo bakery, and what sets some of their days apart.

export const DEMO_PASSWORD = 'fresh bread daily';
export const DEMO_SIGN_INS = {
  admin: 'admin@example.com',
  manager: 'manager@example.com',
  employee: 'employee@example.com',
};

export const WORKPLACES = {
  bakery: { name: 'Mill Street', lat: 52.52, lng: 13.405, radiusM: 100 },
  kiosk: { name: 'Station kiosk', lat: 52.5251, lng: 13.3694, radiusM: 150 },
};

export const SHIFTS = {
  day: { name: 'Day', start: '09:00', end: '17:00', breakMin: 30 },
  early: { name: 'Early', start: '06:00', end: '14:00', breakMin: 30 },
  night: { name: 'Night', start: '22:00', end: '06:00', breakMin: 30 },
  kiosk: { name: 'Kiosk', start: '12:00', end: '17:00', breakMin: 0 },
};

export type Incident =
  | 'annual leave'
  | 'sick'
  | 'absent'
  | 'late'
  | 'late plan'
  | 'unfinished task'
  | 'no report'
  | 'report stuck offline'
  | 'no clock-out'
  | 'out of range'
  | 'weak GPS'
  | 'other phone';

export interface Character {
  name: string;
  email: string;
  role: Role;
  shift: keyof typeof SHIFTS;
  workplace: keyof typeof WORKPLACES;
  looks: Looks;
  /** What they plan, two a day in turn. Someone with none does not plan daily. */
  chores: string[];
  /** By their own working days: -1 is the last one before today, and 0 the first from today on. */
  incidents: Record<number, Incident>;
}

export const CAST = {
  olga: {
    name: 'Olga Novak',
    email: DEMO_SIGN_INS.admin,
    role: 'admin',
    shift: 'day',
    workplace: 'bakery',
    looks: { skin: '#F0C8A8', hair: '#B9B4AE', shirt: '#7A2E3B', longHair: true },
    chores: [
      'Bank the takings',
      'Pay supplier invoices',
      'Answer catering requests',
      'Update the cash book',
      'Call wholesale customers',
    ],
    incidents: { [-13]: 'no report', [-7]: 'late plan', 14: 'annual leave' },
  },
  max: {
    name: 'Max Okafor',
    email: DEMO_SIGN_INS.manager,
    role: 'manager',
    shift: 'day',
    workplace: 'bakery',
    looks: { skin: '#7B4B2F', hair: '#1D1714', shirt: '#2F5D8A', longHair: false },
    chores: [
      'Check the deliveries',
      'Set tonight’s bake list',
      'Count the tills',
      'Walk the hygiene checklist',
      'Order dairy and eggs',
    ],
    incidents: { [-12]: 'annual leave', [-8]: 'unfinished task', [-4]: 'late' },
  },
  anna: {
    name: 'Anna Lindqvist',
    email: DEMO_SIGN_INS.employee,
    role: 'employee',
    shift: 'day',
    workplace: 'bakery',
    looks: { skin: '#F5D2B8', hair: '#C98F3E', shirt: '#3E7C59', longHair: true },
    chores: [
      'Fill the counter display',
      'Pack the online orders',
      'Log fridge temperatures',
      'Make the lunch sandwiches',
      'Clean the coffee machine',
    ],
    // Nine days follow the unfinished one, so today's report earns her a badge.
    incidents: {
      [-17]: 'annual leave',
      [-11]: 'late plan',
      [-10]: 'unfinished task',
      [-6]: 'late',
      [-2]: 'late',
    },
  },
  nadia: {
    name: 'Nadia Haddad',
    email: 'nadia@example.com',
    role: 'employee',
    shift: 'night',
    workplace: 'bakery',
    looks: { skin: '#C99467', hair: '#2A1B14', shirt: '#ECE8E0', longHair: true },
    chores: ['Bake the sourdough', 'Laminate croissants', 'Feed the starters'],
    incidents: { [-4]: 'no clock-out', [-2]: 'report stuck offline' },
  },
  tomasz: {
    name: 'Tomasz Wójcik',
    email: 'tomasz@example.com',
    role: 'employee',
    shift: 'early',
    workplace: 'bakery',
    looks: { skin: '#EBBF9C', hair: '#5B3D26', shirt: '#C8601C', longHair: false },
    chores: [],
    incidents: { [-14]: 'absent', [-9]: 'late', [-5]: 'sick', [-3]: 'no clock-out', [-1]: 'out of range' },
  },
  priya: {
    name: 'Priya Raman',
    email: 'priya@example.com',
    role: 'employee',
    shift: 'kiosk',
    workplace: 'kiosk',
    looks: { skin: '#A86F45', hair: '#15110F', shirt: '#6B4C9A', longHair: true },
    chores: ['Restock the kiosk', 'Cash up', 'Box leftovers for the food bank'],
    incidents: { [-6]: 'no report', [-3]: 'late', [-2]: 'other phone', [-1]: 'weak GPS', 0: 'annual leave' },
  },
} satisfies Record<string, Character>;
