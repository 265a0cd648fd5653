import { MAX } from '@notebook/domain';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import {
  Button,
  Column,
  Field,
  layout,
  Row,
  radius,
  space,
  Text,
  Touchable,
  themedStyles,
  useAction,
} from '../../ui/index.ts';
import { type Selection, withKey } from './answer-keys.ts';
import { useRedoStrings } from './strings.ts';

interface AnswerInputProps {
  value: string;
  keys: readonly string[];
  onChange(value: string): void;
  onCheck(): unknown;
}

export function AnswerInput({ value, keys, onChange, onCheck }: AnswerInputProps): ReactElement {
  const styles = useStyles();
  const t = useRedoStrings();
  const input = useRef<TextInput>(null);
  const selection = useRef<Selection | null>(null);
  // The caret is set only after one of our keys: holding it would break composing in a Chinese keyboard.
  const [caret, setCaret] = useState<Selection>();
  const empty = value.trim() === '';
  const check = useAction(() => empty || onCheck());

  function press(key: string): void {
    const next = withKey(value, selection.current, key);
    if (next.text.length > MAX.answerLength) return;
    selection.current = next.caret;
    setCaret(next.caret);
    onChange(next.text);
    // A sign is followed by figures from the keyboard; an option is the whole answer.
    if (!/^[A-F✓]$/.test(key)) input.current?.focus();
  }

  return (
    <Column gap="xs">
      {keys.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.keys}
        >
          {keys.map((key) => (
            <Touchable key={key} repeats onPress={() => press(key)}>
              <View style={[layout.centre, styles.key]}>
                <Text strong maxFontSizeMultiplier={1.3}>
                  {key}
                </Text>
              </View>
            </Touchable>
          ))}
        </ScrollView>
      )}
      <Row>
        <View style={layout.grow}>
          <Field
            ref={input}
            labelHidden
            label={t('yourAnswer')}
            placeholder={t('yourAnswer')}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            enterKeyHint="done"
            maxFontSizeMultiplier={1.5}
            maxLength={MAX.answerLength}
            value={value}
            selection={caret}
            onChangeText={(text) => {
              setCaret(undefined);
              onChange(text);
            }}
            onSelectionChange={({ nativeEvent }) => {
              selection.current = nativeEvent.selection;
              setCaret(undefined);
            }}
            onSubmitEditing={() => check.run()}
          />
        </View>
        <Button label={t('check')} disabled={empty} busy={check.busy} onPress={check.run} />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { marginHorizontal: -space.lg, marginTop: -space.sm },
  keys: { paddingHorizontal: space.md },
  key: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.sm,
    borderWidth: StyleSheet.hairlineWidth,
    flexGrow: 1,
    margin: space.xs,
  },
}));
