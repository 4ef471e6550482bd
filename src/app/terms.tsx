export { TermsScreen as default } from '@/components/shell/terms-screen';
