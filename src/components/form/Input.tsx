import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../../theme/colors';
import { space, typography } from '../../theme/tokens';
import { useBoxStyle } from './Field';

export function Input({
  problem,
  style,
  ...props
}: TextInputProps & { problem?: string }): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accentText}
      {...props}
      style={[
        useBoxStyle(problem),
        styles.input,
        { color: colors.text },
        props.multiline && styles.lines,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize },
  lines: {
    minHeight: 120,
    maxHeight: 240,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});
