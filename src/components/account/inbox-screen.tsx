import type { NoticeType } from '@rideshare/rules';
import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bus from 'lucide-react-native/icons/bus';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Glyph } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import { useFormat } from '@/hooks/use-format';
import { useNotices } from '@/hooks/use-notices';

import { noticeDestination } from './notice-destination';

function iconFor(type: NoticeType): Glyph {
  if (type.startsWith('paratransit')) return Accessibility;
  return type === 'payment_problem' ? CreditCard : Bus;
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const notices = useNotices();
  const empty = (
    <EmptyState
      icon={Inbox}
      title={t('account.inbox.emptyTitle')}
      message={t('account.inbox.emptyMessage')}
    />
  );

  return (
    <Screen title={t('account.inbox.title')}>
      <QueryState query={notices} empty={empty}>
        {(list) => (
          <ListGroup>
            {list.map(({ id, type, tripId, sentAt }) => (
              <ListRow
                key={id}
                icon={iconFor(type)}
                label={t(`notices.titles.${type}`)}
                detail={format.dateTime(sentAt)}
                onPress={() => router.push(noticeDestination(tripId))}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </Screen>
  );
}
