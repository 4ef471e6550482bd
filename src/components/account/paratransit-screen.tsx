import { ENHANCED_OPTIONS, type ServiceZone } from '@rideshare/rules';
import Accessibility from 'lucide-react-native/icons/accessibility';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useRider, useSaveParatransitId } from '@/hooks/use-rider';
import { useZone } from '@/hooks/use-zone';
import { announce } from '@/lib/announce';

import { ConfirmSheet } from './confirm-sheet';
import { ParatransitIdSheet } from './paratransit-id-sheet';
import { ParatransitStatus } from './paratransit-status';
import { useOfflineReason } from './use-offline-reason';

const OPTION_ICONS = {
  wheelchair_vehicle: Accessibility,
  companion: Users,
  extra_boarding_time: Timer,
  door_side_pickup: DoorOpen,
};

function OptionList({ zone }: { zone: ServiceZone }): ReactElement {
  const { t } = useTranslation();
  const offered = ENHANCED_OPTIONS.filter(
    (option) => option !== 'door_side_pickup' || zone.doorSidePickup,
  );
  return (
    <ListGroup title={t('account.paratransit.options')}>
      {offered.map((option) => (
        <ListRow
          key={option}
          icon={OPTION_ICONS[option]}
          label={t(`common.options.${option}`)}
          detail={t(`common.optionHints.${option}`)}
        />
      ))}
    </ListGroup>
  );
}

export function ParatransitScreen(): ReactElement {
  const { t } = useTranslation();
  const rider = useRider();
  const zone = useZone().data;
  const removal = useSaveParatransitId();
  const offlineReason = useOfflineReason();
  const [sheet, setSheet] = useState<'id' | 'remove' | null>(null);
  const hasId = Boolean(rider.data?.paratransitId);

  const closeSheet = (): void => {
    setSheet(null);
    removal.reset();
  };
  const onRemoved = (): void => {
    closeSheet();
    announce(t('account.paratransit.removed'));
  };
  const footer = rider.data && (
    <Button
      variant={hasId ? 'secondary' : 'primary'}
      label={t(hasId ? 'account.paratransit.change' : 'account.paratransit.add')}
      onPress={() => setSheet('id')}
      disabledReason={offlineReason}
    />
  );

  return (
    <Screen title={t('account.paratransit.title')} footer={footer}>
      <QueryState query={rider}>
        {(data) => <ParatransitStatus rider={data} zone={zone} />}
      </QueryState>
      {zone ? <OptionList zone={zone} /> : null}
      {rider.data?.paratransitState === 'approved' ? null : (
        <Text tone="muted">{t('account.paratransit.needsNote')}</Text>
      )}
      {hasId ? (
        <Button
          variant="quiet"
          label={t('account.paratransit.remove')}
          onPress={() => setSheet('remove')}
        />
      ) : null}
      {sheet === 'id' && rider.data ? (
        <ParatransitIdSheet rider={rider.data} onClose={closeSheet} />
      ) : null}
      <ConfirmSheet
        isOpen={sheet === 'remove'}
        title={t('account.paratransit.removeTitle')}
        message={t('account.paratransit.removeMessage')}
        confirmLabel={t('account.paratransit.remove')}
        keepLabel={t('account.paratransit.keep')}
        onConfirm={() => removal.mutate(null, { onSuccess: onRemoved })}
        onClose={closeSheet}
        isPending={removal.isPending}
        error={removal.error}
        disabledReason={offlineReason}
      />
    </Screen>
  );
}
