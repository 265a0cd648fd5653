import type { ComponentType, ReactElement } from 'react';
import { loadedOnce } from '../ui/index.ts';

type Screens = typeof import('./later-screens.ts');

const useScreens = loadedOnce(() => import('./later-screens.ts'));
const wrappers = new Map<keyof Screens, ComponentType>();

/** A screen whose code is not run until it is first opened. */
export function later<Name extends keyof Screens>(name: Name): Screens[Name] {
  function Later(props: object): ReactElement | null {
    const Screen = useScreens()?.[name] as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : null;
  }
  if (!wrappers.has(name)) wrappers.set(name, Later);
  return wrappers.get(name) as Screens[Name];
}
