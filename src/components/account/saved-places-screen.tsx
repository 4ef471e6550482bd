import type { SavedPlace } from '@rideshare/rules';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import { useDeletePlace, usePlaces, useRenamePlace } from '@/hooks/use-places';

import { AddPlaceScreen } from './add-place-screen';
import { ConfirmSheet } from './confirm-sheet';
import { PlaceNameSheet } from './place-name-sheet';
import { SavedPlaceRow } from './saved-place-row';
import { useOfflineReason } from './use-offline-reason';

type Task = { kind: 'add' } | { kind: 'rename' | 'delete'; place: SavedPlace };

export function SavedPlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const places = usePlaces();
  const renaming = useRenamePlace();
  const deletion = useDeletePlace();
  const offlineReason = useOfflineReason();
  const [task, setTask] = useState<Task | null>(null);
  const [outcome, setOutcome] = useState<string | null>(null);

  const begin = (next: Task): void => {
    renaming.reset();
    deletion.reset();
    setOutcome(null);
    setTask(next);
  };
  const close = (): void => setTask(null);
  const finish = (words: 'account.places.saved' | 'account.deleted', name: string): void => {
    close();
    setOutcome(t(words, { name }));
  };
  const onSaved = (name: string): void => finish('account.places.saved', name);

  if (task?.kind === 'add') return <AddPlaceScreen onSaved={onSaved} onClose={close} />;

  const footer = (
    <Button
      label={t('account.places.add')}
      icon={Plus}
      onPress={() => begin({ kind: 'add' })}
      disabledReason={offlineReason}
    />
  );
  const empty = (
    <EmptyState
      icon={MapPin}
      title={t('account.places.emptyTitle')}
      message={t('account.places.emptyMessage')}
    />
  );

  return (
    <Screen title={t('account.places.title')} footer={footer}>
      {outcome ? <Banner kind="success" message={outcome} /> : null}
      <QueryState query={places} empty={empty}>
        {(list) => (
          <ListGroup>
            {list.map((place) => (
              <SavedPlaceRow
                key={place.id}
                place={place}
                onRename={() => begin({ kind: 'rename', place })}
                onDelete={() => begin({ kind: 'delete', place })}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      {task?.kind === 'rename' ? (
        <PlaceNameSheet
          title={t('account.places.renameTitle')}
          initialName={task.place.label}
          onSave={(label) =>
            renaming.mutate({ id: task.place.id, label }, { onSuccess: () => onSaved(label) })
          }
          onClose={close}
          saving={renaming}
        />
      ) : null}
      {task?.kind === 'delete' ? (
        <ConfirmSheet
          isOpen
          title={t('account.places.deleteTitle')}
          message={t('account.places.deleteMessage', { name: task.place.label })}
          confirmLabel={t('account.places.delete')}
          keepLabel={t('account.places.keep')}
          onConfirm={() =>
            deletion.mutate(task.place.id, {
              onSuccess: () => finish('account.deleted', task.place.label),
            })
          }
          onClose={close}
          isPending={deletion.isPending}
          error={deletion.error}
          disabledReason={offlineReason}
        />
      ) : null}
    </Screen>
  );
}
