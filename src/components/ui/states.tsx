import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsAwaitingCopy } from '@/hooks/use-connection';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';

import { Banner } from './banner';
import { Button } from './button';
import { type Glyph, IconDisc } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const words = label ?? t('common.loading');
  return (
    <View accessible role="progressbar" aria-label={words} className="items-center gap-3 py-10">
      <Spinner />
      <Text tone="muted" className="text-center">
        {words}
      </Text>
    </View>
  );
}

export type EmptyStateProps = {
  icon: Glyph;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  // On a short screen the picture would push the words out of sight.
  const { isShort } = useLayout();
  return (
    <View className={`items-center gap-4 ${isShort ? '' : 'py-8'}`}>
      {isShort ? null : <IconDisc icon={icon} isLarge />}
      <View className="max-w-full gap-1">
        <Text variant="large" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action ? <Button {...action} size="small" /> : null}
    </View>
  );
}

export type ErrorStateProps = { error: unknown; onRetry: () => unknown };

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (useIsAwaitingCopy()) return <LoadingState />;
  return (
    <Banner
      kind="danger"
      title={t('common.couldNotLoad')}
      message={format.problem(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Why an action failed; nothing while there is no error. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const format = useFormat();
  return error ? <Banner kind="danger" message={format.problem(error)} /> : null;
}

export type QueryStateProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** By default, an empty list is empty. */
  isEmpty?: boolean | ((data: Data) => boolean);
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
};

function isEmptyList(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Data that has loaded once stays on screen, even while fetching it again fails. */
export function QueryState<Data>({
  query,
  isEmpty = isEmptyList,
  empty,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data === undefined) {
    if (!query.error) return <LoadingState />;
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  if (empty && (typeof isEmpty === 'function' ? isEmpty(query.data) : isEmpty)) return empty;
  return children(query.data);
}
