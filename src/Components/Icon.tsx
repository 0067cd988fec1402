import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { palette } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = palette.accent }: IconProps): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
