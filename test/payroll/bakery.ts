// A bakery of 45 people in March 2027. The month has five each of Monday, Tuesday and Wednesday and four of
// the other days. Friday the 26th is a holiday, and the clocks skip an hour in the night of Saturday the 27th.
// The figures are worked out in the comments, with none of the product's code.

export const HOLIDAY = 26;
export const WEEKLY_HOURS = 40;

export const SITES = [
  { name: 'Mill Street', lat: 52.52, lng: 13.405 },
  { name: 'Harbour', lat: 52.5, lng: 13.45 },
  { name: 'Station', lat: 52.55, lng: 13.39 },
];

export const SHIFTS = {
  early: { start: '06:00', end: '14:30', breakMin: 30, weekdays: [1, 2, 3, 4, 5], worksOnHolidays: false },
  late: { start: '14:00', end: '22:00', breakMin: 30, weekdays: [1, 2, 3, 4, 5, 6], worksOnHolidays: true },
  night: { start: '22:00', end: '06:00', breakMin: 45, weekdays: [3, 4, 5, 6, 7], worksOnHolidays: false },
  short: { start: '09:00', end: '13:00', breakMin: 0, weekdays: [2, 4], worksOnHolidays: false },
};

export const NOTHING = {
  'Worked hours': 0,
  'Paid hours': 0,
  'Overtime hours': 0,
  'Holiday hours': 0,
  'Annual leave days': 0,
  'Sick leave days': 0,
  'Unpaid leave days': 0,
  'Days present': 0,
  'Days late': 0,
  'Days absent': 0,
};

const month = (present: number, worked: number, paid: number, rest?: Partial<typeof NOTHING>) => ({
  ...NOTHING,
  'Days present': present,
  'Worked hours': worked,
  'Paid hours': paid,
  ...rest,
});

/** 23 weekdays less the holiday, of 8.5 hours with 8 paid. A full week is exactly 40. */
const EARLY = month(22, 187, 176);
/** 27 days of 8 hours with 7.5 paid, the holiday among them. Each of four full weeks is 45 hours. */
const LATE = month(27, 216, 202.5, { 'Overtime hours': 20, 'Holiday hours': 7.5 });
/** 21 nights less the holiday, of 8 hours but for one of 7, less 20 breaks. The last ends in April. */
const NIGHT = month(20, 159, 144);
/** Nine days of 4 hours. */
const SHORT = month(9, 36, 36);

export interface Worker {
  name: string;
  shift: keyof typeof SHIFTS;
  figures: typeof NOTHING;
  firstDay?: number;
  lastDay?: number;
  /** By day of the month, the times at which they clock in and out, where those are not their shift's. */
  unusual?: Record<number, string[]>;
}

const crew = (shift: Worker['shift'], size: number, figures: Worker['figures']) =>
  Array.from({ length: size }, (_, index) => ({ name: `Crew ${shift} ${index + 1}`, shift, figures }));

/** Everyone but the owner, who does not clock in. */
export const WORKERS: Worker[] = [
  ...crew('early', 10, EARLY),
  ...crew('late', 7, LATE),
  ...crew('night', 6, NIGHT),
  ...crew('short', 12, SHORT),
  // These two swap shifts on the 10th, which moves half an hour from one to the other.
  { name: 'Sam Swap', shift: 'early', unusual: { 10: ['14:00', '22:00'] }, figures: month(22, 186.5, 175.5) },
  {
    name: 'Sue Swap',
    shift: 'late',
    unusual: { 10: ['06:00', '14:30'] },
    figures: month(27, 216.5, 203, { 'Overtime hours': 20.5, 'Holiday hours': 7.5 }),
  },
  // The owner enters 06:00 to 15:30 for the 16th: an hour more than usual, in a full week.
  {
    name: 'Flo Flat',
    shift: 'early',
    unusual: { 16: [] },
    figures: month(22, 188, 177, { 'Overtime hours': 1 }),
  },
  // Four hours on the holiday, less her shift's break, make a week of 35.5.
  {
    name: 'Hana Holiday',
    shift: 'early',
    unusual: { [HOLIDAY]: ['06:00', '10:00'] },
    figures: month(23, 191, 179.5, { 'Holiday hours': 3.5 }),
  },
  // Five, four and three days.
  { name: 'Jo Joiner', shift: 'early', firstDay: 15, figures: month(12, 102, 96) },
  // Two full weeks.
  { name: 'Leo Leaver', shift: 'late', lastDay: 13, figures: month(12, 96, 90, { 'Overtime hours': 10 }) },
  // Away for three and a half of her nine days.
  {
    name: 'Lena Leave',
    shift: 'short',
    unusual: { 9: [], 11: ['11:00', '13:00'], 16: [], 18: [] },
    figures: month(6, 22, 22, { 'Annual leave days': 1.5, 'Sick leave days': 1, 'Unpaid leave days': 1 }),
  },
  // One day and 20 minutes short.
  {
    name: 'Otto Oversleeps',
    shift: 'short',
    unusual: { 2: [], 4: ['09:20', '13:00'] },
    figures: month(7, 31.67, 31.67, { 'Days late': 1, 'Days absent': 1 }),
  },
  // The night on which he never clocks out counts until the shift ends.
  { name: 'Finn Forgets', shift: 'night', unusual: { 5: ['22:00'] }, figures: NIGHT },
];
