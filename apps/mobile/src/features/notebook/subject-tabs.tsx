import { SUBJECTS, type Subject } from '@notebook/domain';
import { createMaterialTopTabNavigator, type MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { useNavigationState } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement, type RefObject, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { countBySubject, useSubjectCounts } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { IconButton, layout, radius, space, Text, Touchable, themedStyles } from '../../ui/index.ts';
import { type SubjectTab, useListing } from './listing.ts';
import { QuestionList } from './question-list.tsx';
import { useStrings } from './strings.ts';

const Tabs = createMaterialTopTabNavigator<Record<SubjectTab, undefined>>();
const BarButton = memo(IconButton);

/** Every pupil has these. The other subjects get a tab with their first question. */
const CORE_SUBJECTS: readonly Subject[] = ['math', 'chinese', 'english'];

/** Its bar and lists read the `Listing` themselves, so a filter does not render the navigator again. */
export const SubjectTabs = memo(function SubjectTabs({ onTab }: { onTab(tab: SubjectTab): void }): ReactElement {
  const counts = useSubjectCounts();
  const { width } = useWindowDimensions();
  const subjects = SUBJECTS.filter((subject) => counts[subject] > 0 || CORE_SUBJECTS.includes(subject));
  return (
    <Tabs.Navigator
      backBehavior="none"
      initialLayout={{ width }}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ lazy: true, animationEnabled: false }}
      screenListeners={({ route }) => ({ focus: () => onTab(route.name) })}
    >
      {(['all', ...subjects] as const).map((name) => (
        <Tabs.Screen key={name} name={name} component={Scene} />
      ))}
    </Tabs.Navigator>
  );
});

/** Only a tab that one swipe can reach keeps its rows. */
function Scene({ route }: { route: { name: SubjectTab } }): ReactElement | null {
  const near = useNavigationState(({ routeNames, index }) => Math.abs(routeNames.indexOf(route.name) - index) <= 1);
  return near ? <QuestionList tab={route.name} /> : null;
}

function TabBar({ state, navigation }: MaterialTopTabBarProps): ReactElement {
  const styles = useStyles();
  const t = useStrings();
  const common = useCommonStrings();
  const { matches, searching, selected, startSearch, startSelecting } = useListing();
  const counts = useMemo(() => ({ ...countBySubject(matches), all: matches.length }), [matches]);
  const strip = useRef<ScrollView>(null);
  const lefts = useRef(new Map<string, number>());
  const current = state.routes[state.index]!.name;
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, (lefts.current.get(current) ?? 0) - space.huge) });
  }, [current]);

  return (
    <View style={[layout.row, styles.bar]}>
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="tablist" aria-label={common('subject')} style={layout.row}>
          {(state.routeNames as SubjectTab[]).map((tab) => (
            <Tab
              key={tab}
              tab={tab}
              count={counts[tab]}
              active={tab === current}
              lefts={lefts}
              onOpen={navigation.navigate}
            />
          ))}
        </View>
      </ScrollView>
      <View style={styles.stop} />
      {!searching && <BarButton icon={Search} label={t('search')} onPress={startSearch} />}
      {!selected && <BarButton icon={ListChecks} label={t('select')} onPress={startSelecting} />}
    </View>
  );
}

interface TabProps {
  tab: SubjectTab;
  count: number;
  active: boolean;
  /** Each tab notes here where it begins. */
  lefts: RefObject<Map<string, number>>;
  onOpen(tab: SubjectTab): void;
}

const Tab = memo(function Tab({ tab, count, active, lefts, onOpen }: TabProps): ReactElement {
  const styles = useStyles();
  const tone = active ? 'accent' : 'muted';
  const label = useCommonStrings()(tab === 'all' ? tab : `subject.${tab}`);
  return (
    <Touchable
      role="tab"
      aria-label={`${label} ${count}`}
      aria-selected={active}
      onLayout={({ nativeEvent }) => lefts.current.set(tab, nativeEvent.layout.x)}
      onPress={() => onOpen(tab)}
      style={[layout.row, styles.tab]}
    >
      <Text tone={tone} strong={active} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text variant="caption" tone={tone} tabular maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
      {active && <View style={styles.indicator} />}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: { borderBottomColor: colors.line, borderBottomWidth: StyleSheet.hairlineWidth, paddingHorizontal: space.xs },
  tab: { gap: space.xs, paddingHorizontal: space.md },
  stop: { backgroundColor: colors.line, height: space.xl, width: StyleSheet.hairlineWidth },
  indicator: {
    backgroundColor: colors.accent,
    borderRadius: radius.round,
    bottom: 0,
    height: 3,
    left: space.md,
    position: 'absolute',
    right: space.md,
  },
}));
