export { moveRide, placeRide } from './assign';
export { planOffers } from './offers';
export { findRide, withArrival, withBoarding, withoutRide, withRuns } from './progress';
export { repairFleet } from './repair';
export { forecastRun } from './timeline';
export { travelTime } from './travel';
export type * from './types';
