import { type ComponentProps, type ReactElement, useDeferredValue } from 'react';
import { type TextStyle, View } from 'react-native';
import { MathText, splitFormulas } from '../../typeset/index.ts';
import { Column, Field, radius, space, TARGET_SIZE, themedStyles } from '../../ui/index.ts';

/** A phone's field grows by itself; a browser's has to be told. */
const GROWING = { fieldSizing: 'content', minHeight: TARGET_SIZE } as TextStyle;

/** A field that grows with its text, leaves case and spelling alone, and shows any `$…$` formula typeset beneath. */
export function FormulaField(props: ComponentProps<typeof Field> & { value: string }): ReactElement {
  const styles = useStyles();
  const preview = useDeferredValue(props.value);
  return (
    <Column gap="xs">
      <Field multiline scrollEnabled={false} autoCapitalize="none" autoCorrect={false} style={GROWING} {...props} />
      {splitFormulas(preview).some(({ tex }) => tex !== null) && (
        <View style={styles.preview}>
          <MathText>{preview}</MathText>
        </View>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { backgroundColor: colors.sunken, borderRadius: radius.sm, padding: space.md },
}));
