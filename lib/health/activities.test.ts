import { ACTIVITIES, getActivity } from './activities';

it('has 35 unique activity codes', () => {
  expect(new Set(ACTIVITIES.map(({ code }) => code)).size).toBe(35);
});

it('finds an activity by its code', () => {
  expect(getActivity('02150')).toMatchObject({ name: 'Yoga (hatha)', met: 2.3 });
});
