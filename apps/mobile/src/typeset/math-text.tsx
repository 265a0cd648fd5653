import { splitFormulas } from '@notebook/domain';
import type { ReactElement } from 'react';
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
export function MathText({ children, compact, ...text }: MathTextProps): ReactElement {
  const segments = splitFormulas(children);
  const plain = <Text {...text}>{segments.map(({ source, tex }) => (tex === null ? source : '…')).join('')}</Text>;
  if (segments.every(({ tex }) => tex === null)) return plain;
  return (
    <WithFormulas {...text} compact={compact ?? text.numberOfLines !== undefined} meanwhile={plain}>
      {children}
    </WithFormulas>
  );
}

function WithFormulas({ meanwhile, ...text }: MathTextProps & { meanwhile: ReactElement }): ReactElement {
  const typesetter = useTypesetter();
  return typesetter ? <typesetter.TypesetText {...text} /> : meanwhile;
}
