import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** For a step within a screen: Back, by button, key or swipe, returns to the step before. `pop` still leaves. */
export function useStepBack(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? onBack() : navigation.dispatch(action),
  );
}
