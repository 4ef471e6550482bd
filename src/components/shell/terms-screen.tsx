import { FREE_CANCELLATION_NOTICE, MINUTE, NO_SHOW_GRACE } from '@rideshare/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { useZone } from '@/hooks/use-zone';

import { Topic } from './topic';

const TOPICS = ['service', 'fares', 'cancelling', 'access', 'data', 'location', 'leaving'] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  const zone = useZone().data;
  const values = {
    notice: FREE_CANCELLATION_NOTICE / MINUTE,
    grace: NO_SHOW_GRACE / MINUTE,
    late: t(
      zone?.chargeLateCancellation === false ? 'shell.terms.lateFree' : 'shell.terms.latePaid',
    ),
  };
  return (
    <Screen title={t('shell.terms.title')} subtitle={t('shell.terms.intro')}>
      {zone?.isSample ? <Banner isQuiet message={t('shell.sampleNote')} /> : null}
      {TOPICS.map((topic) => (
        <Topic key={topic} title={t(`shell.terms.${topic}.title`)}>
          {t(`shell.terms.${topic}.body`, values)}
        </Topic>
      ))}
    </Screen>
  );
}
