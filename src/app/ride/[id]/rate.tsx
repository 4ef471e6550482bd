export { RateScreen as default } from '@/components/trips/rate-screen';
