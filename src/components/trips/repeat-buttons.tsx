import type { Trip } from '@rideshare/rules';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useRepeatTrip } from '@/hooks/use-repeat-trip';

export function RepeatButtons({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { bookAgain, bookReturn } = useRepeatTrip();
  const look = { variant: 'secondary', size: 'small', className: 'grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        {...look}
        icon={Repeat}
        label={t('trips.bookAgain')}
        onPress={() => bookAgain(trip)}
      />
      <Button
        {...look}
        icon={ArrowLeftRight}
        label={t('trips.bookReturn')}
        onPress={() => bookReturn(trip)}
      />
    </View>
  );
}
