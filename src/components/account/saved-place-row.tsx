import type { SavedPlace } from '@rideshare/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list';
import { useStops } from '@/hooks/use-zone';
import { nearestFirst } from '@/lib/nearest';

export type SavedPlaceRowProps = { place: SavedPlace; onRename: () => void; onDelete: () => void };

export function SavedPlaceRow({ place, onRename, onDelete }: SavedPlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const stop = nearestFirst(useStops().data ?? [], place)[0]?.place;
  const name = place.label;
  const controls = (
    <>
      <IconButton icon={Pencil} label={t('account.places.rename', { name })} onPress={onRename} />
      <IconButton icon={Trash} label={t('account.deleteSpoken', { name })} onPress={onDelete} />
    </>
  );
  return (
    <ListRow
      label={name}
      detail={stop && t('account.places.near', { stop: stop.name })}
      trailing={controls}
    />
  );
}
