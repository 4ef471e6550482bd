import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { ErrorBanner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';

export type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  keepLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isPending?: boolean;
  error?: unknown;
  disabledReason?: string | null;
};

/** Asks before something is lost. A failure shows in the sheet, where the rider can try again. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button
        variant="danger"
        label={props.confirmLabel}
        onPress={props.onConfirm}
        isLoading={props.isPending}
        disabledReason={props.disabledReason}
      />
      <Button variant="secondary" label={props.keepLabel} onPress={props.onClose} />
    </>
  );
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title} footer={footer}>
      <Text>{props.message}</Text>
      <ErrorBanner error={props.error} />
    </Sheet>
  );
}
