import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MiniPlayerLayout } from '@/screens/Bedtime/MiniPlayer';

import { accountTabs } from './routes/account';
import { imageSetTabs } from './routes/imageSets';
import { lessonTabs } from './routes/lessons';
import { storyTabs } from './routes/stories';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  layout: ({ children }) => <MiniPlayerLayout>{children}</MiniPlayerLayout>,
  screens: { ...lessonTabs, ...storyTabs, ...imageSetTabs, ...accountTabs },
});
