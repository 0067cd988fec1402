import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { palette, spacing, textPresets } from '../../theme';
import { ErrorText } from '../ErrorText';

interface FieldFrameProps {
  /** Hidden from screen readers, because the control in `children` carries it. */
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A field's label, underline and error message. */
export function FieldFrame({ label, errorMessage, children }: FieldFrameProps): ReactElement {
  return (
    <View>
      <Text style={textPresets.fieldLabel} aria-hidden>
        {label}
      </Text>
      <View style={[styles.underline, errorMessage !== undefined && styles.invalidUnderline]}>
        {children}
      </View>
      <ErrorText message={errorMessage} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  underline: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.tight,
    borderBottomWidth: 1,
    borderBottomColor: palette.accent,
  },
  invalidUnderline: { borderBottomColor: palette.error },
  error: { marginTop: spacing.tight },
});
