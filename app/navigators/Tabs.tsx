import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FloatingBarHeightContext, sizes } from '@/design-system';

import { accountTabs } from './routes/account';
import { imageSetTabs } from './routes/imageSets';
import { lessonTabs } from './routes/lessons';
import { storyTabs } from './routes/stories';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  layout: ({ children }) => (
    <FloatingBarHeightContext value={sizes.tabBar}>{children}</FloatingBarHeightContext>
  ),
  screens: { ...lessonTabs, ...storyTabs, ...imageSetTabs, ...accountTabs },
});
