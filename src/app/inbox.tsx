export { InboxScreen as default } from '@/components/account/inbox-screen';
