import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon, type IconName } from '../Components/Icon';
import { formatCount, formatNumber, joinDetails } from '../Formatting/text';
import { useAppSelector } from '../State/hooks';
import { useGetQueueCountsQuery } from '../State/queue-endpoints';
import { selectSyncStatus } from '../State/sync-slice';
import { MAX_HEADLINE_SCALE, palette, spacing, textPresets } from '../theme';

/** Shows the offline state, or the progress of a long contact download. */
export function SyncBanner(): ReactElement | null {
  const { isOnline, downloadedContactCount } = useAppSelector(selectSyncStatus);

  if (!isOnline) {
    return <OfflineBanner />;
  }
  if (downloadedContactCount === null) {
    return null;
  }
  return (
    <Banner
      icon="cloud-download-outline"
      color={palette.accent}
      text={`Downloading contacts · ${formatNumber(downloadedContactCount)} so far`}
    />
  );
}

function OfflineBanner(): ReactElement {
  const pendingCount = useGetQueueCountsQuery().data?.pendingCount ?? 0;
  const pendingText = pendingCount > 0 && `${formatCount(pendingCount, 'change')} waiting to sync`;

  return (
    <Banner
      icon="cloud-off-outline"
      color={palette.warning}
      text={joinDetails('Offline', pendingText)}
    />
  );
}

interface BannerProps {
  icon: IconName;
  color: string;
  text: string;
}

function Banner({ icon, color, text }: BannerProps): ReactElement {
  return (
    <View style={[styles.banner, { backgroundColor: color }]}>
      <Icon name={icon} size={16} color={palette.textOnFill} />
      <Text maxFontSizeMultiplier={MAX_HEADLINE_SCALE} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.tight,
  },
  text: { ...textPresets.bodyBold, flexShrink: 1, fontSize: 13, color: palette.textOnFill },
});
