import { lazy, type ReactElement, Suspense } from 'react';
import { Text, type TextProps } from '../ui/index.ts';
import { splitFormulas } from './segments.ts';

// The typesetter is large, so it loads with the first formula and not with the app.
const InlineFormula = lazy(() => import('./inline-formula.tsx'));

/** Text whose `$…$` formulas are typeset. It may be nested in other text. */
export function MathText({ children, ...text }: Omit<TextProps, 'children'> & { children: string }): ReactElement {
  return (
    <Text {...text}>
      {splitFormulas(children).map(({ at, source, tex }) =>
        tex === null ? (
          source
        ) : (
          <Suspense key={at} fallback="…">
            <InlineFormula tex={tex} source={source} variant={text.variant ?? 'body'} tone={text.tone ?? 'text'} />
          </Suspense>
        ),
      )}
    </Text>
  );
}
