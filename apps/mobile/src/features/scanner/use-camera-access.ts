import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePorts } from '../../ports/context.ts';

export interface CameraAccess {
  state: 'asking' | 'granted' | 'denied' | 'broken';
  /** The scanner is what the user sees. */
  active: boolean;
  reportFault(): void;
  retry(): void;
}

/** Asks for the camera once, and looks again whenever the user comes back, as from Settings. */
export function useCameraAccess(): CameraAccess {
  const { camera } = usePorts();
  const [state, setState] = useState<CameraAccess['state']>('asking');
  const [inFront, setInFront] = useState(true);
  useEffect(() => {
    const fail = (): void => setState('broken');
    camera.requestPermission().then((answer) => setState(answer === 'granted' ? answer : 'denied'), fail);
    const subscription = AppState.addEventListener('change', (appState) => {
      setInFront(appState === 'active');
      if (appState === 'active') camera.permission().then((answer) => answer !== 'not-asked' && setState(answer), fail);
    });
    return () => subscription.remove();
  }, [camera]);
  return {
    state,
    active: useIsFocused() && inFront,
    reportFault: () => setState('broken'),
    retry: () => setState('granted'),
  };
}
