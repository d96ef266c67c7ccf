import { getRoutineMoment } from './getRoutineMoment';

test.each([
  ['00:20', '2027-01-10', 'pm'],
  ['03:59', '2027-01-10', 'pm'],
  ['04:00', '2027-01-11', 'am'],
  ['14:59', '2027-01-11', 'am'],
  ['15:00', '2027-01-11', 'pm'],
])('%s on 2027-01-11 belongs to %s %s', (time, date, slot) => {
  expect(getRoutineMoment(new Date(`2027-01-11T${time}`))).toEqual({ date, slot });
});
