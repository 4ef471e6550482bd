export { NearbyScreen as default } from '@/components/trips/nearby-screen';
