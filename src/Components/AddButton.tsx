import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette, radii, spacing } from '../theme';
import { IconButton } from './IconButton';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.page;

export interface AddButtonProps {
  accessibleName: string;
  onPress: () => void;
}

/** The floating "+" at the bottom right of a list. */
export function AddButton(props: AddButtonProps): ReactElement {
  return (
    <IconButton {...props} icon="plus" size={34} color={palette.textOnFill} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.page,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
  },
});
