export { SavedPlacesScreen as default } from '@/components/account/saved-places-screen';
