import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JellyRow } from './JellyRow';
import { JellySummary } from './JellySummary';
import { listJellyEntries } from '../../../database/queries/jelly';
import type { JellyEntry } from '../../../domain/jelly';
import { getProp, isPropId } from '../../../domain/room/propCatalog';
import { joinDetails } from '../../../i18n/joinDetails';
import { useLocalization } from '../../../i18n/useLocalization';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';
import { EmptyState } from '../../../ui/EmptyState';
import { ListCardCell } from '../../../ui/ListCardCell';
import { Screen } from '../../../ui/screen/Screen';
import { StackHeader } from '../../../ui/screen/StackHeader';
import { SCREEN_MARGIN } from '../../../ui/theme/tokens';

const PAGE_SIZE = 40;

export function JellyScreen() {
  const { t } = useLocalization();
  const bottomInset = useSafeAreaInsets().bottom;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entries = useQuery(listJellyEntries, limit);
  return (
    <Screen>
      <StackHeader title={t('room.jelly.title')} />
      <FlashList
        data={entries}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === entries.length - 1}>
            <JellyEntryRow entry={item} />
          </ListCardCell>
        )}
        ListHeaderComponent={JellySummary}
        ListEmptyComponent={<EmptyState title={t('room.jelly.noHistory')} />}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: SCREEN_MARGIN + bottomInset,
        }}
        onEndReached={() => setLimit(entries.length + PAGE_SIZE)}
      />
    </Screen>
  );
}

function JellyEntryRow({ entry: { koreaDate, reason, referenceId, amount } }: { entry: JellyEntry }) {
  const { language, formatDateWithWeekday } = useLocalization();
  const dateText = formatDateWithWeekday(koreaDate, useStoreState().koreaDate);
  const propName =
    reason === 'purchase' && isPropId(referenceId) ? getProp(referenceId).name[language] : null;
  return <JellyRow reason={reason} detail={joinDetails(dateText, propName)} amount={amount} />;
}
