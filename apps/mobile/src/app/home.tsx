import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { MeScreen } from '../features/me/me-screen.tsx';
import { NotebookScreen } from '../features/notebook/notebook-screen.tsx';
import { NotesScreen } from '../features/notes/notes-screen.tsx';
import { PapersScreen } from '../features/papers/papers-screen.tsx';
import type { TabParams } from '../navigation/routes.ts';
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
      <Tabs.Screen name="Papers" component={PapersScreen} />
      <Tabs.Screen name="Notes" component={NotesScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
