import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { TabBarInsetContext } from '../components/ui';
import { HomeScreen } from '../screens/home/HomeScreen';
import { CvTab } from './routes/cv';
import { JobsTab } from './routes/jobs';
import { PracticeTab } from './routes/practice';
import { StudyTab } from './routes/study';
import { TAB_BAR_HEIGHT, TabBar, useTabBarOffset } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <TabBarInsetContext value={useTabBarOffset() + TAB_BAR_HEIGHT}>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Study" component={StudyTab} />
        <Tab.Screen name="Practice" component={PracticeTab} />
        <Tab.Screen name="Cv" component={CvTab} />
        <Tab.Screen name="Jobs" component={JobsTab} />
      </Tab.Navigator>
    </TabBarInsetContext>
  );
}
