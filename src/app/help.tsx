export { HelpScreen as default } from '@/components/shell/help-screen';
