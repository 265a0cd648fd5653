import { splitFormulas } from '@notebook/domain';
import { type ReactElement, useDeferredValue } from 'react';
import { asShown } from '../data/index.ts';
import { loadedOnce, Text, type TextProps } from '../ui/index.ts';

const LONGEST_WAIT_MS = 1000;

// The typesetter is large, so it loads once the screen that holds the first formula has been drawn.
const useTypesetter = loadedOnce(async () => {
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: LONGEST_WAIT_MS }));
  return import('./typeset-text.tsx');
});

export interface MathTextProps extends Omit<TextProps, 'children'> {
  /** Keeps fractions within an ordinary line. Previews do so by default; set it when other text shares the line. */
  compact?: boolean;
  children: string;
}

/** Text whose `$…$` formulas are typeset. It may be nested in other text. */
export function MathText({ compact, ...text }: MathTextProps): ReactElement {
  const segments = splitFormulas(text.children);
  if (segments.every(({ tex }) => tex === null))
    return <Text {...text}>{segments.map(({ source }) => source).join('')}</Text>;
  return <WithFormulas {...text} compact={compact ?? text.numberOfLines !== undefined} />;
}

/** A preview is plain text for a moment, so that a list never waits for the typesetter. */
function WithFormulas({ children, compact, ...text }: MathTextProps): ReactElement {
  const typesetter = useTypesetter();
  const isSettled = useDeferredValue(children, '') === children || text.numberOfLines === undefined;
  if (!typesetter || !isSettled) return <Text {...text}>{asShown(children)}</Text>;
  return (
    <typesetter.TypesetText {...text} compact={compact}>
      {children}
    </typesetter.TypesetText>
  );
}
