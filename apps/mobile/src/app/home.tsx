import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { NotebookScreen } from '../features/notebook/notebook-screen.tsx';
import type { TabParams } from '../navigation/routes.ts';
import { later } from './later.tsx';
import { TabBar } from './tab-bar.tsx';

const Tabs = createMaterialTopTabNavigator<TabParams>();

export function Home(): ReactElement {
  return (
    <Tabs.Navigator
      tabBarPosition="bottom"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false }}
    >
      <Tabs.Screen name="Notebook" component={NotebookScreen} />
      <Tabs.Screen name="Papers" component={later('PapersScreen')} />
      <Tabs.Screen name="Notes" component={later('NotesScreen')} />
      <Tabs.Screen name="Me" component={later('MeScreen')} />
    </Tabs.Navigator>
  );
}
