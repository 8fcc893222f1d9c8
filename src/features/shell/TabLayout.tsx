import { Tabs } from 'expo-router/js-tabs';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/useColors';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { routeName: 'index', titleKey: 'calendar', icon: CalendarDays },
  { routeName: 'jobs', titleKey: 'jobs', icon: Briefcase },
  { routeName: 'income', titleKey: 'income', icon: ChartColumn },
  { routeName: 'settings', titleKey: 'settings', icon: Settings },
] as const;

export function TabLayout() {
  const colors = useColors();
  const bottomInset = useSafeAreaInsets().bottom;
  const { t } = useLocalization();
  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + bottomInset,
    paddingTop: 2,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    elevation: 0,
  };

  return (
    <Tabs screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}>
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`shell.tabs.${titleKey}`),
            tabBarAccessibilityLabel: t(`shell.tabs.${titleKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? 'primary' : 'secondary'} />
            ),
            tabBarLabel: ({ focused, children }) => (
              <Text
                variant="chip"
                weight={focused ? 'bold' : 'regular'}
                color={focused ? 'primary' : 'secondary'}
                allowFontScaling={false}
              >
                {children}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
