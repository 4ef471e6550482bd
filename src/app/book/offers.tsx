export { OffersScreen as default } from '@/components/booking/offers-screen';
