import {
  ACCESSIBILITY_NEEDS,
  type AccessibilityNeed,
  displayPhone,
  profileInputShape,
  type Rider,
} from '@rideshare/rules';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { useForm } from '@/components/ui/form';
import { Screen } from '@/components/ui/screen';
import { ErrorBanner } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useGoBack } from '@/hooks/use-go-back';
import { useSaveProfile } from '@/hooks/use-rider';
import { useSignOut } from '@/hooks/use-session';
import { announce } from '@/lib/announce';

import { UnsavedChangesGuard } from './unsaved-changes-guard';
import { useOfflineReason } from './use-offline-reason';

export type ProfileFormProps = { rider: Rider; title: string; isSetup: boolean };

export function ProfileForm({ rider, title, isSetup }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const save = useSaveProfile();
  const signOut = useSignOut();
  const offlineReason = useOfflineReason();
  const form = useForm({
    shape: profileInputShape,
    initialValues: {
      firstName: rider.firstName,
      phone: displayPhone(rider.phone),
      accessibilityNeeds: rider.accessibilityNeeds,
      paratransitId: '',
    },
    // An ID that is left out keeps its state. After setup it is changed on Paratransit status.
    toInput: (values) => ({ ...values, paratransitId: values.paratransitId.trim() || undefined }),
    onSubmit: (profile) => save.mutate(profile),
  });

  // In an effect, so that the guard below has been lifted first.
  const leave = useEffectEvent(() => {
    announce(t('account.profile.saved'));
    goBack();
  });
  useEffect(() => {
    if (save.isSuccess && !isSetup) leave();
  }, [save.isSuccess, isSetup]);

  const needs = form.values.accessibilityNeeds;
  const setNeed = (need: AccessibilityNeed, isChecked: boolean): void => {
    const chosen = ACCESSIBILITY_NEEDS.filter((each) =>
      each === need ? isChecked : needs.includes(each),
    );
    void form.setFieldValue('accessibilityNeeds', chosen);
  };

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <Button
        label={t(isSetup ? 'account.profile.continue' : 'common.save')}
        onPress={form.submitForm}
        isLoading={save.isPending}
        disabledReason={offlineReason}
      />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={isSetup ? t('account.profile.setupSubtitle') : (rider.email ?? undefined)}
      back={isSetup ? false : undefined}
      footer={footer}
    >
      <TextField
        label={t('account.profile.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        aria-required
        {...form.field('firstName')}
      />
      <TextField
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
        aria-required
        {...form.field('phone')}
      />
      <View role="group" aria-label={t('account.profile.needs')} className="gap-3">
        <Heading>{t('account.profile.needs')}</Heading>
        <Text tone="muted">{t('account.profile.needsHint')}</Text>
        {ACCESSIBILITY_NEEDS.map((need) => (
          <Checkbox
            key={need}
            label={t(`common.needs.${need}`)}
            isChecked={needs.includes(need)}
            onChange={(isChecked) => setNeed(need, isChecked)}
          />
        ))}
      </View>
      {isSetup ? (
        <>
          <TextField
            label={t('account.profile.paratransitId')}
            hint={t('account.profile.paratransitHint')}
            autoComplete="off"
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.field('paratransitId')}
          />
          <Button
            variant="quiet"
            label={t('account.settings.signOut')}
            onPress={() => signOut.mutate()}
          />
        </>
      ) : (
        <UnsavedChangesGuard hasChanges={form.dirty && !save.isSuccess} />
      )}
    </Screen>
  );
}
