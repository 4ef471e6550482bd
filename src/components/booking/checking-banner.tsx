import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

export function CheckingBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner title={t('booking.checking.title')} message={t('booking.checking.message')} />;
}
