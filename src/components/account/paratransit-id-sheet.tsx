import { profileInputShape, type Rider } from '@rideshare/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useForm } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { ErrorBanner } from '@/components/ui/states';
import { TextField } from '@/components/ui/text-field';
import { useSaveParatransitId } from '@/hooks/use-rider';
import { announce } from '@/lib/announce';

import { useOfflineReason } from './use-offline-reason';

const idShape = profileInputShape.pick({ paratransitId: true }).required();

export type ParatransitIdSheetProps = { rider: Rider; onClose: () => void };

export function ParatransitIdSheet({ rider, onClose }: ParatransitIdSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useSaveParatransitId();
  const offlineReason = useOfflineReason();
  const [isSame, setIsSame] = useState(false);
  const onSuccess = (): void => {
    onClose();
    announce(t('account.paratransit.sent'));
  };
  const form = useForm({
    shape: idShape,
    initialValues: { paratransitId: rider.paratransitId ?? '' },
    onSubmit: ({ paratransitId }) => {
      // An unchanged ID keeps its state, so saying that it was sent would not be true.
      setIsSame(paratransitId === rider.paratransitId);
      if (paratransitId !== rider.paratransitId) save.mutate(paratransitId, { onSuccess });
    },
  });
  const footer = (
    <Button
      label={t('account.paratransit.submit')}
      onPress={form.submitForm}
      isLoading={save.isPending}
      disabledReason={offlineReason}
    />
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(rider.paratransitId ? 'account.paratransit.change' : 'account.paratransit.add')}
      footer={footer}
    >
      <TextField
        label={t('account.paratransit.id')}
        hint={
          rider.paratransitState === 'approved' ? t('account.paratransit.changeHint') : undefined
        }
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
        {...form.field('paratransitId')}
      />
      {isSame ? <Banner kind="warning" message={t('account.paratransit.sameId')} /> : null}
      <ErrorBanner error={save.error} />
    </Sheet>
  );
}
