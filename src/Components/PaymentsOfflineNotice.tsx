import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PAYMENTS_OFFLINE_MESSAGE } from '../Formatting/payments';
import { palette, textPresets } from '../theme';
import { ErrorText } from './ErrorText';

/** Goes above the payment button that is disabled while offline. */
export function PaymentsOfflineNotice(): ReactElement {
  return <ErrorText message={PAYMENTS_OFFLINE_MESSAGE} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { ...textPresets.bodyBold, color: palette.warning, textAlign: 'center' },
});
