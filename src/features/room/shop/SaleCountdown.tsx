import { Duration } from 'luxon';

import type { IsoDate } from '../../../domain/dates';
import { countSecondsUntil } from '../../../domain/room/sales';
import { useLocalization } from '../../../i18n/useLocalization';
import { Badge } from '../../../ui/Badge';
import { useClockValue } from '../useClockValue';

/** Counts days and hours, and on the last day seconds, to the start of `endDate` in Korea. */
export function SaleCountdown({ endDate }: { endDate: IsoDate }) {
  const { t } = useLocalization();
  const label = useClockValue((now) => {
    const duration = Duration.fromObject({ seconds: countSecondsUntil(endDate, now) }, { locale: 'en' });
    const { days, hours } = duration.shiftTo('days', 'hours', 'seconds');
    return days > 0
      ? t('room.shop.daysLeft', { days, hours })
      : t('room.shop.timeLeft', { time: duration.toFormat('hh:mm:ss') });
  });
  return <Badge label={label} tone="jelly" />;
}
