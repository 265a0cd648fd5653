import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { radius, space, TARGET_SIZE, themedStyles, typeScale, useColors } from './theme.ts';

interface FieldProps extends TextInputProps {
  label: string;
  /** The label is then only spoken, as for a search box. */
  labelHidden?: boolean;
  error?: string | null;
  icon?: Glyph;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  labelHidden,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="xs">
      {!labelHidden && (
        <Text variant="small" tone="muted" strong>
          {label}
        </Text>
      )}
      <Row style={[styles.frame, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon glyph={icon} tone="muted" size={20} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </Row>
      {error ? (
        <Text role="alert" variant="small" tone="wrong">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.sm,
    borderWidth: 1,
    paddingLeft: space.md,
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.wrong, outlineColor: colors.wrong },
  input: {
    color: colors.text,
    flex: 1,
    fontSize: typeScale.body.fontSize,
    minHeight: TARGET_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingVertical: space.md,
  },
  multiline: { lineHeight: typeScale.body.lineHeight, minHeight: 2 * TARGET_SIZE, textAlignVertical: 'top' },
}));
