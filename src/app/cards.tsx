export { CardsScreen as default } from '@/components/account/cards-screen';
