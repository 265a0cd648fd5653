import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MathText } from '../../typeset/index.ts';
import { space, Text, type Tone } from '../../ui/index.ts';

interface Answer {
  label: string;
  text: string;
  tone: Tone;
}

/** Answers side by side under their labels, or one under another when long. Empty ones are left out. */
export function AnswerLines({ answers }: { answers: readonly Answer[] }): ReactElement | null {
  const given = answers.filter(({ text }) => text);
  if (given.length === 0) return null;
  return (
    <View style={styles.answers}>
      {given.map(({ label, text, tone }) => (
        <View key={label} style={styles.answer}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <MathText strong tone={tone}>
            {text}
          </MathText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { columnGap: space.lg, flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  answer: { maxWidth: '100%', minWidth: '40%' },
});
