import { MAX_PLACE_LABEL, placeInputShape } from '@rideshare/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useForm } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { ErrorBanner } from '@/components/ui/states';
import { TextField } from '@/components/ui/text-field';

import { useOfflineReason } from './use-offline-reason';

const nameShape = placeInputShape.pick({ label: true });

export type PlaceNameSheetProps = {
  title: string;
  initialName: string;
  onSave: (name: string) => void;
  onClose: () => void;
  saving: { isPending: boolean; error: unknown };
};

export function PlaceNameSheet({
  title,
  initialName,
  onSave,
  onClose,
  saving,
}: PlaceNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const form = useForm({
    shape: nameShape,
    initialValues: { label: initialName },
    // Enter submits even while the button is busy, and would save the place twice.
    onSubmit: ({ label }) => saving.isPending || onSave(label),
  });
  const footer = (
    <Button
      label={t('common.save')}
      onPress={form.submitForm}
      isLoading={saving.isPending}
      disabledReason={offlineReason}
    />
  );

  return (
    <Sheet isOpen onClose={onClose} title={title} footer={footer}>
      <TextField
        label={t('account.places.name')}
        hint={t('account.places.nameHint', { most: MAX_PLACE_LABEL })}
        autoComplete="off"
        autoCapitalize="words"
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
        {...form.field('label')}
      />
      <ErrorBanner error={saving.error} />
    </Sheet>
  );
}
