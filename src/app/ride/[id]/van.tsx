export { FindVanScreen as default } from '@/components/trips/find-van-screen';
