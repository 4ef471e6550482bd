export { MyTripsScreen as default } from '@/components/trips/my-trips-screen';
