import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { QueryState } from '@/components/ui/states';
import { useRider } from '@/hooks/use-rider';
import { useSession } from '@/hooks/use-session';

import { ProfileForm } from './profile-form';

/** Profile setup on first use, and the same form for later changes. */
export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useSession();
  const rider = useRider();
  const [isSetup] = useState(status === 'needs_profile');

  // Home opens only once the layout's guard has seen the saved profile.
  useEffect(() => {
    if (isSetup && status === 'signed_in') router.replace('/home');
  }, [isSetup, status]);

  const title = t(isSetup ? 'account.profile.setupTitle' : 'account.profile.title');
  if (rider.data) return <ProfileForm rider={rider.data} title={title} isSetup={isSetup} />;
  return (
    <Screen title={title} back={isSetup ? false : undefined}>
      <QueryState query={rider}>{() => null}</QueryState>
    </Screen>
  );
}
