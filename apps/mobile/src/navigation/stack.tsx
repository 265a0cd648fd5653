import {
  createNavigatorFactory,
  type DefaultNavigatorOptions,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Animated, Keyboard, PanResponder, Platform, StyleSheet, View } from 'react-native';
import { glide, space, useEntrance } from '../ui/index.ts';
import type { Navigator, ScreenParams } from './routes.ts';

type State = StackNavigationState<ParamListBase>;
type None = Record<never, never>;
type StackProps = DefaultNavigatorOptions<ParamListBase, undefined, State, None, None, Navigator>;

const SWIPE_EDGE = space.lg;
const SWIPE_TO_LEAVE = 2 * space.huge;

function StackNavigator(props: StackProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    State,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    None,
    None
  >(StackRouter, props);
  return render(
    <View style={styles.stack}>
      {state.routes.map((route, index) => (
        <Layer key={route.key} pushed={index > 0} covered={index < state.index} onSwipeBack={navigation.goBack}>
          {descriptors[route.key]?.render()}
        </Layer>
      ))}
    </View>,
  );
}

interface LayerProps {
  pushed: boolean;
  /** A covered screen stays mounted and keeps its state. */
  covered: boolean;
  onSwipeBack(): void;
  children: ReactNode;
}

function Layer({ pushed, covered, onSwipeBack, children }: LayerProps): ReactElement {
  const translateX = useEntrance(pushed ? space.huge : 0);
  useEffect(() => {
    if (covered) Keyboard.dismiss();
  }, [covered]);
  // Android's own back gesture arrives as its back key.
  const swipes = pushed && Platform.OS === 'ios';
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { moveX, dx, dy }) => moveX - dx < SWIPE_EDGE && dx > space.sm + Math.abs(dy),
        onPanResponderMove: (_, { dx }) => translateX.setValue(Math.max(0, dx)),
        onPanResponderRelease: (_, { dx }) => {
          if (dx > SWIPE_TO_LEAVE) onSwipeBack();
          void glide(translateX, 0);
        },
        onPanResponderTerminate: () => void glide(translateX, 0),
      }),
    [translateX, onSwipeBack],
  );
  return (
    <Animated.View
      {...(swipes && panHandlers)}
      aria-hidden={covered}
      style={[StyleSheet.absoluteFill, covered && styles.covered, { transform: [{ translateX }] }]}
    >
      {children}
    </Animated.View>
  );
}

export const Stack: TypedNavigator<{
  ParamList: ScreenParams;
  NavigatorID: undefined;
  State: StackNavigationState<ScreenParams>;
  ScreenOptions: None;
  EventMap: None;
  NavigationList: Record<keyof ScreenParams, Navigator>;
  Navigator: typeof StackNavigator;
}> = createNavigatorFactory(StackNavigator)();

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
  covered: { pointerEvents: 'none' },
});
