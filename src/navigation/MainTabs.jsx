import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Users from 'lucide-react-native/icons/users';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CalendarScreen from '../screens/main/Calendar/CalendarScreen';
import ContactsScreen from '../screens/main/Contacts/ContactsScreen';
import HomeScreen from '../screens/main/Home/HomeScreen';
import MoreScreen from '../screens/main/More/MoreScreen';
import { colors, typography } from '../theme';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();

const buildTabOptions = (title, Icon, flex = 1) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarItemStyle: { flex },
  tabBarIcon: ({ color }) => <Icon color={color} size={22} />,
});

const MainTabs = () => {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarActiveBackgroundColor: colors.accentTint,
        // The bar's height is fixed, so a scaled label would be clipped.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions('Home', House)}
      />
      <Tab.Screen
        name="Contacts"
        component={ContactsScreen}
        options={buildTabOptions('Leads and Customers', Users, 2)}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={buildTabOptions('Calendar', CalendarDays)}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={buildTabOptions('More', Menu)}
      />
    </Tab.Navigator>
  );
};

export default MainTabs;
