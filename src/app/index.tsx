export { WelcomeScreen as default } from '@/components/shell/welcome-screen';
