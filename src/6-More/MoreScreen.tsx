import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Avatar } from '../Components/Avatar';
import { Chip } from '../Components/Chip';
import { Icon, type IconName } from '../Components/Icon';
import { Chevron, RowCard } from '../Components/RowCard';
import { Screen } from '../Components/Screen';
import { ScrollBody } from '../Components/ScrollBody';
import { SectionHeader } from '../Components/SectionedList/SectionHeader';
import { useToday } from '../Components/use-today';
import { formatCount } from '../Formatting/text';
import type { TabStackScreenProps } from '../route-params';
import { useServices } from '../Services/app-services';
import { useAppSelector } from '../State/hooks';
import {
  useReaderSummary,
  useTapSupportSummary,
  useTodaysPaymentsSummary,
} from '../State/payment-summaries';
import { useGetQueueCountsQuery } from '../State/queue-endpoints';
import { selectStaffUser, selectTenant, selectPaymentsEnabled } from '../State/session-slice';
import { selectSyncStatus } from '../State/sync-slice';
import { spacing, textPresets } from '../theme';
import { SignOutButton } from './SignOutButton';
import { ATTENTION_CHIP, describeLastSync } from './sync-cards';

type ScreenProps = TabStackScreenProps<'More'>;

export function MoreScreen({ navigation }: ScreenProps): ReactElement {
  const { deviceInfo } = useServices();
  const tenant = useAppSelector(selectTenant);
  const paymentsEnabled = useAppSelector(selectPaymentsEnabled);
  const staffUser = useAppSelector(selectStaffUser);
  const { lastSyncedAt } = useAppSelector(selectSyncStatus);
  const { pendingCount = 0, attentionCount = 0 } = useGetQueueCountsQuery().data ?? {};

  return (
    <Screen title="More">
      <ScrollBody>
        {staffUser && tenant && (
          <RowCard
            title={staffUser.displayName}
            subtitle={`${staffUser.email}\n${tenant.name}`}
            leading={<Avatar name={staffUser.displayName} />}
          />
        )}
        {paymentsEnabled && <PaymentLinks navigation={navigation} />}
        <View>
          <SectionHeader title="This phone" />
          <RowCard
            title="Sync"
            subtitle={
              pendingCount > 0
                ? `${formatCount(pendingCount, 'change')} waiting`
                : describeLastSync(lastSyncedAt)
            }
            leading={<Icon name="cloud-sync-outline" />}
            trailing={attentionCount > 0 ? <Chip {...ATTENTION_CHIP} /> : <Chevron />}
            onPress={() => navigation.navigate('Sync')}
          />
        </View>
        <View style={styles.footer}>
          <Text style={textPresets.caption}>{`Lapel ${deviceInfo.appVersion}`}</Text>
          <SignOutButton pendingCount={pendingCount} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

function PaymentLinks({ navigation }: Pick<ScreenProps, 'navigation'>): ReactElement {
  const paymentsSummary = useTodaysPaymentsSummary(useToday());
  const readerSummary = useReaderSummary();
  const tapSupportSummary = useTapSupportSummary();

  return (
    <View>
      <SectionHeader title="Payments" />
      <View style={styles.links}>
        <LinkCard
          icon="receipt-text-outline"
          title="Today's payments"
          subtitle={paymentsSummary}
          onPress={() => navigation.navigate('TodaysPayments')}
        />
        <LinkCard
          icon="credit-card-wireless-outline"
          title="Card reader"
          subtitle={readerSummary}
          onPress={() => navigation.navigate('CardReader')}
        />
        <LinkCard
          icon="cellphone-nfc"
          title="Supported devices"
          subtitle={tapSupportSummary}
          onPress={() => navigation.navigate('SupportedDevices')}
        />
      </View>
    </View>
  );
}

interface LinkCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function LinkCard({ icon, ...rowProps }: LinkCardProps): ReactElement {
  return <RowCard {...rowProps} leading={<Icon name={icon} />} trailing={<Chevron />} />;
}

const styles = StyleSheet.create({
  links: { gap: spacing.gap },
  footer: { gap: spacing.gap, marginTop: 'auto', paddingTop: spacing.page },
});
