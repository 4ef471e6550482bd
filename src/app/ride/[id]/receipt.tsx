export { ReceiptScreen as default } from '@/components/trips/receipt-screen';
