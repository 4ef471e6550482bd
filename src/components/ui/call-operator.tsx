import { displayPhone } from '@rideshare/rules';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useZone } from '@/hooks/use-zone';

import { Button, type ButtonProps } from './button';

/** Nothing where the operator has given no number. */
export function CallOperator({
  variant = 'secondary',
  size,
}: Pick<ButtonProps, 'variant' | 'size'>): ReactElement | null {
  const { t } = useTranslation();
  const phone = useZone().data?.supportPhone;
  if (!phone) return null;
  return (
    <Button
      label={t('common.call', { phone: displayPhone(phone) })}
      icon={Phone}
      variant={variant}
      size={size}
      // A tablet cannot call; the label still shows the number.
      onPress={() => Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() => undefined)}
    />
  );
}
