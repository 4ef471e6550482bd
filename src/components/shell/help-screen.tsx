import {
  addDaysToDate,
  type ServiceZone,
  spansOn,
  wallClockAt,
  firstInstantFrom,
  HOUR,
} from '@rideshare/rules';
import { useRouter } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { CallOperator } from '@/components/ui/call-operator';
import { Card } from '@/components/ui/card';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { QueryState } from '@/components/ui/states';
import { Heading, Spoken, Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useZone } from '@/hooks/use-zone';

import { Topic } from './topic';

const TOPICS = ['booking', 'pickup', 'access'] as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const zone = useZone();
  return (
    <Screen title={t('common.help')} hasHelp={false}>
      <QueryState query={zone}>
        {({ supportPhone, isSample }) => (
          <>
            <Card fill="tint">
              <Heading>{t('shell.help.contact')}</Heading>
              <Text>{t(supportPhone ? 'shell.help.contactBody' : 'shell.help.noPhone')}</Text>
              <CallOperator variant="primary" />
              <Text variant="small" tone="muted">
                {t('shell.help.relay')}
              </Text>
            </Card>
            {isSample ? <Banner isQuiet kind="warning" message={t('shell.sampleNote')} /> : null}
          </>
        )}
      </QueryState>
      {TOPICS.map((topic) => (
        <Topic key={topic} title={t(`shell.help.${topic}.title`)}>
          {t(`shell.help.${topic}.body`)}
        </Topic>
      ))}
      {zone.data ? <WeekHours zone={zone.data} /> : null}
      <ListGroup>
        <ListRow
          icon={ALargeSmall}
          label={t('shell.help.display')}
          onPress={() => router.push('/display')}
        />
        <ListRow
          icon={FileText}
          label={t('shell.terms.title')}
          onPress={() => router.push('/terms')}
        />
      </ListGroup>
    </Screen>
  );
}

/** The next seven days, not the usual week, so that holidays and seasons show. */
function WeekHours({ zone }: { zone: ServiceZone }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = wallClockAt(useNow(HOUR), zone.timezone).date;

  function hoursOn(date: string): string {
    const clock = (time: string): string =>
      format.clock(firstInstantFrom({ date, time }, zone.timezone));
    const spans = spansOn(zone, date).map(({ open, close }) =>
      open === '00:00' && close === '00:00'
        ? t('shell.help.allDay')
        : t('common.units.range', { start: clock(open), end: clock(close) }),
    );
    return spans.join(', ') || t('shell.help.closed');
  }

  return (
    <View className="gap-2">
      <Heading variant="large">{t('shell.help.hours')}</Heading>
      {Array.from({ length: 7 }, (_, days) => addDaysToDate(today, days)).map((date) => (
        <Spoken
          key={date}
          label={`${format.day(date)}: ${hoursOn(date)}`}
          className="flex-row flex-wrap justify-between gap-x-4"
        >
          <Text tone="muted">{format.day(date)}</Text>
          <Text>{hoursOn(date)}</Text>
        </Spoken>
      ))}
    </View>
  );
}
