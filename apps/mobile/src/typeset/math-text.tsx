import { splitFormulas } from '@notebook/domain';
import { lazy, type ReactElement, Suspense } from 'react';
import { Text, type TextProps } from '../ui/index.ts';

// The typesetter is large, so it loads with the first formula and not with the app.
const TypesetText = lazy(() => import('./typeset-text.tsx'));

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
    <Suspense fallback={plain}>
      <TypesetText {...text} compact={compact ?? text.numberOfLines !== undefined}>
        {children}
      </TypesetText>
    </Suspense>
  );
}
