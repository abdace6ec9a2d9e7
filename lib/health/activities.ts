type Activity = {
  /** The Compendium's activity code. Saved inputs store it. */
  code: string;
  name: string;
  /** The metabolic equivalent, in kcal per kilogram and hour. */
  met: number;
  speedText?: string;
  /** Other names that a search accepts. */
  keywords?: readonly string[];
};

/** From the 2024 Adult Compendium of Physical Activities (Herrmann et al.), for ages 19 to 59. */
export const ACTIVITIES: readonly Activity[] = [
  { code: '17152', name: 'Walking, slow', met: 2.8, speedText: 'About 2 mph or 3–4 km/h' },
  { code: '17190', name: 'Walking, moderate', met: 3.8, speedText: 'About 3 mph or 5 km/h' },
  { code: '17200', name: 'Walking, brisk', met: 4.8, speedText: 'Nearly 4 mph, or 6 km/h' },
  { code: '17080', name: 'Hiking', met: 6, keywords: ['trekking'] },
  { code: '17131', name: 'Climbing stairs', met: 6.8 },
  { code: '12020', name: 'Jogging', met: 7.5, keywords: ['running'] },
  { code: '12030', name: 'Running, 5 mph (8 km/h)', met: 8.5 },
  { code: '12050', name: 'Running, 6 mph (10 km/h)', met: 9.3 },
  { code: '12070', name: 'Running, 7 mph (11 km/h)', met: 11 },
  { code: '12090', name: 'Running, 8 mph (13 km/h)', met: 12 },
  {
    code: '01010',
    name: 'Cycling, leisurely',
    met: 4,
    speedText: 'Under 10 mph or 16 km/h',
    keywords: ['bike', 'biking', 'bicycle'],
  },
  {
    code: '01030',
    name: 'Cycling, moderate',
    met: 8,
    speedText: '12–14 mph or 19–22 km/h',
    keywords: ['bike', 'biking', 'bicycle'],
  },
  {
    code: '01040',
    name: 'Cycling, fast',
    met: 10,
    speedText: '14–16 mph or 23–26 km/h',
    keywords: ['bike', 'biking', 'bicycle'],
  },
  { code: '01200', name: 'Stationary bike', met: 6.8, keywords: ['cycling', 'spinning'] },
  { code: '18310', name: 'Swimming, leisurely', met: 6 },
  { code: '18230', name: 'Swimming, fast laps', met: 9.8 },
  { code: '02054', name: 'Weight training', met: 3.5, keywords: ['gym', 'lifting', 'strength'] },
  { code: '02035', name: 'Circuit training', met: 5, keywords: ['gym'] },
  { code: '02048', name: 'Elliptical trainer', met: 5, keywords: ['cross trainer'] },
  { code: '02071', name: 'Rowing machine, moderate', met: 5 },
  { code: '02068', name: 'Skipping rope', met: 11, keywords: ['jump rope'] },
  { code: '02150', name: 'Yoga (hatha)', met: 2.3 },
  { code: '02105', name: 'Pilates', met: 2.8 },
  { code: '02310', name: 'Zumba', met: 6.5, keywords: ['dance', 'dancing'] },
  { code: '15675', name: 'Tennis', met: 6.8 },
  { code: '15030', name: 'Badminton', met: 5.5 },
  { code: '15660', name: 'Table tennis', met: 4, keywords: ['ping pong'] },
  { code: '15610', name: 'Soccer, casual', met: 7, keywords: ['football'] },
  { code: '15055', name: 'Basketball', met: 7.5 },
  { code: '15720', name: 'Volleyball, casual', met: 3 },
  { code: '15265', name: 'Golf, walking', met: 4.3 },
  { code: '15110', name: 'Boxing, bag', met: 5.8 },
  { code: '19160', name: 'Downhill skiing', met: 6.3 },
  { code: '08245', name: 'Gardening', met: 3.8 },
  { code: '05030', name: 'House cleaning', met: 3.3, keywords: ['housework'] },
];

export function getActivity(activityCode: string): Activity {
  const activity = ACTIVITIES.find(({ code }) => code === activityCode);
  if (!activity) throw new RangeError(`No activity has the code "${activityCode}"`);
  return activity;
}
