export { PlaceScreen as default } from '@/components/booking/place-screen';
