import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { CalendarAccess } from './useDeviceCalendar';
import { useLocalization } from '../../i18n/useLocalization';
import { Notice } from '../../ui/Notice';

interface CalendarAccessNoticeProps {
  access: CalendarAccess;
  style?: StyleProp<ViewStyle>;
}

/** The banner that says why device events are missing. It draws nothing unless access was denied or failed. */
export function CalendarAccessNotice({
  access: { status, requestAccess },
  style,
}: CalendarAccessNoticeProps) {
  const { t } = useLocalization();
  if (status !== 'denied' && status !== 'failed') return null;
  return (
    <View style={style}>
      <Notice
        icon={CalendarOff}
        tone="neutral"
        message={t(`deviceCalendar.access.${status}.title`)}
        value={t(`deviceCalendar.access.${status}.action`)}
        onPress={requestAccess}
      />
    </View>
  );
}
