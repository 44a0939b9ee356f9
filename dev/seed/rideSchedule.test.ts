import {scheduleRides} from './rideSchedule';

it("schedules the same ride for a date in a later day's run", () => {
  const lastRide = scheduleRides(new Date(2026, 5, 1, 9)).at(-1);

  expect(scheduleRides(new Date(2026, 5, 10, 22))).toContainEqual(lastRide);
});

it('schedules no ride on or after today', () => {
  const saturday = new Date(2026, 5, 6);

  expect(
    scheduleRides(saturday).filter(ride => ride.start >= saturday),
  ).toEqual([]);
});
