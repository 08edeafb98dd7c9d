import type { Policy } from './model.ts';
import { DEFAULT_POLICY } from './policy.ts';

export const PRESET_NAMES = [
  'standard',
  'us-federal',
  'us-california',
  'ca-ontario',
  'ca-british-columbia',
  'ca-alberta',
  'eu',
  'de',
  'es',
] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

const US_FEDERAL: Policy = {
  ...DEFAULT_POLICY,
  dailyOvertimeAfterMin: null,
  weeklyOvertimeAfterMin: 40 * 60,
  weekStart: 'sunday',
  workdayStart: '00:00',
  paidBreakUpToMin: 20,
};

const CALIFORNIA: Policy = {
  ...US_FEDERAL,
  dailyOvertimeAfterMin: 8 * 60,
  doubleTimeAfterMin: 12 * 60,
  seventhDay: true,
  breakAfterMin: 5 * 60,
  secondBreakAfterMin: 10 * 60,
  secondBreakOwedMin: 30,
  breakPieceMin: 30,
  mealBreaks: true,
};

// Overtime is a matter of contract here, so it starts from the standard eight hours. Each state sets the break's length.
const EU: Policy = {
  ...DEFAULT_POLICY,
  minRestMin: 11 * 60,
  breakAfterMin: 6 * 60,
  breakOwedMin: 15,
  maxWeekMin: 48 * 60,
};

/** Starting points that an admin confirms and edits, not legal advice. */
export const PRESETS: Record<PresetName, Policy> = {
  standard: DEFAULT_POLICY,
  'us-federal': US_FEDERAL,
  'us-california': CALIFORNIA,
  'ca-ontario': { ...DEFAULT_POLICY, dailyOvertimeAfterMin: null, weeklyOvertimeAfterMin: 44 * 60 },
  'ca-british-columbia': {
    ...DEFAULT_POLICY,
    weeklyOvertimeAfterMin: 40 * 60,
    doubleTimeAfterMin: 12 * 60,
    weekStart: 'sunday',
  },
  // Daily overtime does not advance the weekly count, which comes to "whichever gives more".
  'ca-alberta': { ...DEFAULT_POLICY, weeklyOvertimeAfterMin: 44 * 60 },
  eu: EU,
  de: { ...EU, breakOwedMin: 30, secondBreakAfterMin: 9 * 60, maxDayMin: 10 * 60, nightStart: '23:00' },
  es: EU,
};

const ZONES_OF_PRESETS: [PresetName, RegExp][] = [
  ['us-california', /^America\/Los_Angeles$/],
  ['us-federal', /^America\/(New_York|Chicago|Denver|Phoenix|Detroit|Boise|Menominee|Indianapolis|Louisville)$/],
  ['us-federal', /^America\/(Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak|Puerto_Rico)$/],
  ['us-federal', /^(America\/(Indiana|Kentucky|North_Dakota)\/|US\/|Pacific\/Honolulu$)/],
  ['ca-ontario', /^America\/(Toronto|Thunder_Bay|Nipigon|Rainy_River|Atikokan)$/],
  ['ca-british-columbia', /^America\/(Vancouver|Dawson_Creek|Fort_Nelson|Creston)$/],
  ['ca-alberta', /^America\/Edmonton$/],
  ['de', /^Europe\/(Berlin|Busingen)$/],
  ['es', /^(Europe\/Madrid|Atlantic\/Canary|Africa\/Ceuta)$/],
  ['eu', /^Europe\/(Amsterdam|Athens|Bratislava|Brussels|Bucharest|Budapest|Copenhagen|Dublin|Helsinki|Lisbon)$/],
  ['eu', /^Europe\/(Ljubljana|Luxembourg|Malta|Mariehamn|Paris|Prague|Riga|Rome|Sofia|Stockholm|Tallinn|Vienna)$/],
  ['eu', /^(Europe\/(Vilnius|Warsaw|Zagreb)|Atlantic\/(Azores|Madeira)|Asia\/(Nicosia|Famagusta))$/],
];

/** A zone only hints at a jurisdiction: Seattle keeps the time of Los Angeles. */
export const suggestPreset = (timeZone: string): PresetName =>
  ZONES_OF_PRESETS.find(([, zones]) => zones.test(timeZone))?.[0] ?? 'standard';
