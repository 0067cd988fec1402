import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useServices } from '../Services/app-services';
import type { QrScannerProps } from '../Services/device-services';
import { palette, radii, spacing, textPresets } from '../theme';
import { useIsScreenActive } from './use-is-screen-active';

interface ScannerPanelProps extends Omit<QrScannerProps, 'isActive'> {
  hasPermission: boolean;
  /** Drawn over the bottom of the camera image, so that it does not move the attendee list. */
  resultCard: ReactElement | null;
}

export function ScannerPanel({
  hasPermission,
  resultCard,
  ...scannerProps
}: ScannerPanelProps): ReactElement {
  const { QrScanner } = useServices();
  const isActive = useIsScreenActive();

  return (
    <View style={styles.panel}>
      {hasPermission && <QrScanner isActive={isActive} {...scannerProps} />}
      <Viewfinder />
      {resultCard ?? <Text style={styles.hint}>Point the camera at a ticket</Text>}
    </View>
  );
}

function Viewfinder(): ReactElement {
  return (
    <View style={styles.centered} aria-hidden>
      <View style={styles.viewfinder}>
        <View style={[styles.corner, styles.topLeft]} />
        <View style={[styles.corner, styles.topRight]} />
        <View style={[styles.corner, styles.bottomRight]} />
        <View style={[styles.corner, styles.bottomLeft]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 140,
    padding: spacing.gap,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: palette.sheet,
  },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  hint: {
    ...textPresets.detail,
    alignSelf: 'center',
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.tight,
    borderRadius: radii.pill,
    overflow: 'hidden',
    textAlign: 'center',
    color: palette.text,
    backgroundColor: palette.scrim,
  },
  viewfinder: { position: 'absolute', height: '76%', minHeight: 48, aspectRatio: 1 },
  corner: {
    position: 'absolute',
    width: '25%',
    height: '25%',
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: 10,
    borderColor: palette.accent,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
});
