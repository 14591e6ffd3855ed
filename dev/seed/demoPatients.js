import { DEMO_ACCOUNTS } from './demoAccounts.js';

/**
 * The regimens of the linked demo patients. A plan starts `startDaysAgo` (42 by default), and
 * every past occurrence is answered except the last `missedDoseCount`. Other intakes and symptoms
 * are placed by their age in hours.
 */
export const DEMO_PATIENTS = [
  {
    account: DEMO_ACCOUNTS.patientA,
    profile: { sex: 'female', birthDate: '1978-04-12', weightKg: 68, heightCm: 167, crClMlMin: 95 },
    syncedMinutesAgo: 2,
    plans: [
      {
        drugId: 'metformin-500mg-tablet',
        doseMg: 500,
        timesOfDay: ['07:30', '19:00'],
        note: 'With a meal',
      },
      { drugId: 'sertraline-50mg-tablet', doseMg: 50, timesOfDay: ['09:00'] },
      {
        drugId: 'amoxicillin-500mg-capsule',
        doseMg: 500,
        timesOfDay: ['07:30', '14:00', '22:00'],
        startDaysAgo: 2,
        dayCount: 7,
      },
      { drugId: 'ibuprofen-200mg-tablet', doseMg: 400, recurrence: { type: 'asNeeded' } },
    ],
    intakes: [
      { drugId: 'ibuprofen-200mg-tablet', doseMg: 400, hoursAgo: [46, 40, 35, 30, 1.5] },
      { drugId: 'acetaminophen-500mg-tablet', doseMg: 1000, hoursAgo: [650, 410, 404, 220] },
    ],
    inventories: [
      { drugId: 'metformin-500mg-tablet', unitCount: 120, hoursAgo: 480 },
      { drugId: 'sertraline-50mg-tablet', unitCount: 30, hoursAgo: 480 },
    ],
    symptoms: [
      { term: 'Headache', hoursAgo: 411 },
      { term: 'Nausea', hoursAgo: 28 },
    ],
  },
  {
    account: DEMO_ACCOUNTS.patientB,
    profile: { sex: 'male', birthDate: '1948-09-03', weightKg: 74, heightCm: 172, crClMlMin: 62 },
    syncedMinutesAgo: 200,
    plans: [
      { drugId: 'levothyroxine-75mcg-tablet', doseMg: 0.075, timesOfDay: ['07:00'] },
      { drugId: 'lisinopril-10mg-tablet', doseMg: 10, timesOfDay: ['08:00'], missedDoseCount: 1 },
      { drugId: 'digoxin-125mcg-tablet', doseMg: 0.125, timesOfDay: ['08:00'] },
      { drugId: 'warfarin-4mg-tablet', doseMg: 4, timesOfDay: ['18:00'] },
      { drugId: 'simvastatin-20mg-tablet', doseMg: 20, timesOfDay: ['21:00'] },
    ],
  },
  {
    account: DEMO_ACCOUNTS.patientC,
    profile: { sex: 'male', birthDate: '1969-01-27', weightKg: 88, heightCm: 181, crClMlMin: 100 },
    syncedMinutesAgo: 12,
    plans: [
      { drugId: 'metformin-850mg-tablet', doseMg: 850, timesOfDay: ['08:00', '20:00'] },
      { drugId: 'atorvastatin-20mg-tablet', doseMg: 20, timesOfDay: ['20:00'] },
    ],
  },
  {
    account: DEMO_ACCOUNTS.patientD,
    profile: { sex: 'female', birthDate: '1961-11-15', weightKg: 61, heightCm: 160, crClMlMin: 90 },
    syncedMinutesAgo: 70,
    plans: [
      {
        drugId: 'methotrexate-2.5mg-tablet',
        doseMg: 10,
        timesOfDay: ['19:00'],
        recurrence: { type: 'weekly', weekdays: [1] },
      },
      { drugId: 'acetaminophen-500mg-tablet', doseMg: 1000, recurrence: { type: 'asNeeded' } },
    ],
    intakes: [{ drugId: 'acetaminophen-500mg-tablet', doseMg: 1000, hoursAgo: [500, 310, 75, 3] }],
  },
  {
    account: DEMO_ACCOUNTS.patientE,
    profile: {
      sex: 'female',
      birthDate: '1994-06-30',
      weightKg: 57,
      heightCm: 164,
      timeZone: 'Pacific/Auckland',
    },
    syncedMinutesAgo: 3 * 24 * 60,
    plans: [{ drugId: 'naproxen-220mg-tablet', doseMg: 220, recurrence: { type: 'asNeeded' } }],
    intakes: [{ drugId: 'naproxen-220mg-tablet', doseMg: 220, hoursAgo: [780, 768, 100, 88] }],
  },
];
