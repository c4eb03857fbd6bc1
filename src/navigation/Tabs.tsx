import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { omitBy } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GarageScreen } from '../screens/garage/GarageScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { HistoryScreen } from '../screens/rounds/HistoryScreen';
import { TrainScreen } from '../screens/train/TrainScreen';
import { FONTS, useTheme } from '../theme';
import { ROUTES, type TabName } from './routes';
import { RouteStack } from './RouteStack';

const TAB_BAR_HEIGHT = 56;

const TABS: { name: TabName; icon: LucideIcon; component: ComponentType }[] = [
  { name: 'HomeTab', icon: House, component: HomeScreen },
  { name: 'ScoreTab', icon: Target, component: HistoryScreen },
  { name: 'TrainTab', icon: Dumbbell, component: TrainScreen },
  { name: 'GarageTab', icon: Wrench, component: GarageScreen },
  { name: 'ProfileTab', icon: User, component: ProfileScreen },
];

const TAB_ROUTES = omitBy(ROUTES, route => route.isFullScreen === true);

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarLabelStyle: styles.label,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon: Glyph, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ color }) => <Glyph color={color} size={24} />,
          }}
        >
          {() => (
            <RouteStack
              routes={{ [`${name}Root`]: { component }, ...TAB_ROUTES }}
            />
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.medium, fontWeight: 'normal', fontSize: 11 },
});
