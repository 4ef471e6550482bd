export { ParatransitScreen as default } from '@/components/account/paratransit-screen';
