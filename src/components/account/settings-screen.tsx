import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { useRider } from '@/hooks/use-rider';
import { useSignOut } from '@/hooks/use-session';

import { AlertSettings } from './alert-settings';
import { ConfirmSheet } from './confirm-sheet';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const rider = useRider().data;
  const signOut = useSignOut();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen title={t('account.settings.title')} subtitle={rider?.email ?? undefined} isTab>
      <ListGroup title={t('account.settings.account')}>
        <ListRow
          icon={User}
          label={t('account.profile.title')}
          detail={t('account.settings.profileDetail')}
          onPress={() => router.push('/profile')}
        />
        <ListRow
          icon={Accessibility}
          label={t('account.paratransit.title')}
          detail={rider && t(`account.paratransit.states.${rider.paratransitState}`)}
          onPress={() => router.push('/paratransit')}
        />
        <ListRow
          icon={CreditCard}
          label={t('account.cards.title')}
          onPress={() => router.push('/cards')}
        />
        <ListRow
          icon={MapPin}
          label={t('account.places.title')}
          onPress={() => router.push('/saved-places')}
        />
        <ListRow
          icon={Inbox}
          label={t('account.inbox.title')}
          onPress={() => router.push('/inbox')}
        />
      </ListGroup>

      <ListGroup title={t('account.settings.app')}>
        <ListRow
          icon={Languages}
          label={t('account.display.title')}
          detail={t('account.settings.displayDetail')}
          onPress={() => router.push('/display')}
        />
        <ListRow
          icon={FileText}
          label={t('account.settings.terms')}
          onPress={() => router.push('/terms')}
        />
      </ListGroup>

      <AlertSettings />

      <ListGroup>
        <ListRow
          icon={LogOut}
          label={t('account.settings.signOut')}
          isDestructive
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon={Trash}
          label={t('account.deletion.title')}
          isDestructive
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>

      <ConfirmSheet
        isOpen={isSigningOut}
        title={t('account.settings.signOutTitle')}
        message={t('account.settings.signOutMessage')}
        confirmLabel={t('account.settings.signOut')}
        keepLabel={t('account.settings.staySignedIn')}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsSigningOut(false)}
      />
    </Screen>
  );
}
