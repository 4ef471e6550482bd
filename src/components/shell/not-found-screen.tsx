import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/hooks/use-go-back';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen
      title={t('shell.notFound.title')}
      subtitle={t('shell.notFound.message')}
      back={false}
      footer={<Button label={t('shell.notFound.action')} onPress={goBack} />}
    />
  );
}
