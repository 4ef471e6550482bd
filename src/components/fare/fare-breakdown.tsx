import type { Fare } from '@rideshare/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Surface } from '@/components/ui/surface';
import { Spoken, Text } from '@/components/ui/text';
import { useFareWords } from '@/hooks/use-fare-words';
import { useFormat } from '@/hooks/use-format';

export type FareBreakdownProps = { fare: Fare; totalLabel?: string };

const ROW = 'flex-row flex-wrap items-center justify-between gap-x-4';

/** The lines that explain a fare, then its total. A screen reader takes it all as one passage. */
export function FareBreakdown({ fare, totalLabel }: FareBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFareWords();
  const label = totalLabel ?? t('booking.fare.total');

  return (
    <Spoken label={words.explain(fare, label)} className="gap-3">
      {fare.lines.map(({ kind, quantity, unitCents, amountCents }) => (
        <View key={kind} className={`${ROW} px-4`}>
          <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
            <Text>{t(`booking.fare.${kind}`)}</Text>
            {unitCents > 0 ? (
              <Text variant="small" tone="muted">
                {t('booking.fare.sum', { count: quantity, rate: format.money(unitCents) })}
              </Text>
            ) : null}
          </View>
          <Text>{words.price(amountCents)}</Text>
        </View>
      ))}
      <Surface fill="tint" className={`${ROW} rounded-2xl border border-outline px-4 py-3`}>
        <Text variant="large">{label}</Text>
        <Text variant="section">{words.price(fare.totalCents)}</Text>
      </Surface>
    </Spoken>
  );
}
