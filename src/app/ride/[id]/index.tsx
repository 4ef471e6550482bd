export { TripStatusScreen as default } from '@/components/trips/trip-status-screen';
