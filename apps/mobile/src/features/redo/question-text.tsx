import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MathText } from '../../typeset/index.ts';
import { space } from '../../ui/index.ts';

/** Larger when no image stands above it. */
export function QuestionText({ text, alone }: { text: string; alone: boolean }): ReactElement {
  return (
    <View style={styles.margins}>
      <MathText variant={alone ? 'title' : 'body'} style={styles.regular}>
        {text}
      </MathText>
    </View>
  );
}

const styles = StyleSheet.create({ margins: { padding: space.lg }, regular: { fontWeight: 'normal' } });
