import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './layout.tsx';
import { space, themedStyles } from './theme.ts';

const RULES = Array.from({ length: 12 }, (_, rule) => rule);

/** A strip of exercise-book paper, with its ruled lines and red margin, behind a count or a score. */
export function RuledCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.paper}>
        {RULES.map((rule) => (
          <View key={rule} style={styles.rule} />
        ))}
        <View style={styles.margin} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingLeft: space.xxl, paddingRight: space.md, paddingVertical: space.md },
  paper: { inset: 0, pointerEvents: 'none', position: 'absolute' },
  rule: { borderBottomColor: colors.accentSoft, borderBottomWidth: 1, height: space.xl },
  margin: {
    backgroundColor: colors.wrong,
    bottom: 0,
    left: space.xl - space.xs,
    opacity: 0.45,
    position: 'absolute',
    top: 0,
    width: 1,
  },
}));
