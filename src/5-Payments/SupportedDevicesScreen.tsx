import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { Icon } from '../Components/Icon';
import { RowCard } from '../Components/RowCard';
import { Screen } from '../Components/Screen';
import { ScrollBody } from '../Components/ScrollBody';
import { SectionHeader } from '../Components/SectionedList/SectionHeader';
import { METHOD_ICONS } from '../Components/TransactionCard';
import type { RootScreenProps } from '../route-params';
import { useServices } from '../Services/app-services';
import { useAppSelector } from '../State/hooks';
import { selectReader } from '../State/payment-slice';
import { useTapSupportSummary } from '../State/payment-summaries';
import { palette, textPresets } from '../theme';

export function SupportedDevicesScreen({
  navigation,
}: RootScreenProps<'SupportedDevices'>): ReactElement {
  const { deviceInfo } = useServices();
  const { supportsTapToPay } = useAppSelector(selectReader);
  const tapSupportSummary = useTapSupportSummary();

  return (
    <Screen title="Supported devices" onBack={() => navigation.goBack()}>
      <ScrollBody>
        <RowCard
          title={deviceInfo.modelName}
          subtitle={tapSupportSummary}
          leading={
            supportsTapToPay ? (
              <Icon name="check-circle" color={palette.success} />
            ) : (
              <Icon name="cellphone-nfc-off" color={palette.warning} />
            )
          }
        />
        <SectionHeader title="Tap to pay" />
        <RowCard
          title="iPhone XS or later"
          subtitle="With a recent version of iOS and a passcode."
          leading={<Icon name="cellphone" />}
        />
        <RowCard
          title="Android 13 or later"
          subtitle="With NFC, a security update from the last 12 months, and developer options off. For example, Google Pixel 6 to 10 and Samsung Galaxy S22 to S25."
          leading={<Icon name="android" />}
        />
        <SectionHeader title="Card readers" />
        <Text style={textPresets.mutedBody}>A card reader is bought separately, from Stripe.</Text>
        <RowCard
          title="Stripe Reader M2"
          subtitle="Tap, chip and swipe, over Bluetooth."
          leading={<Icon name={METHOD_ICONS.reader} />}
        />
        <RowCard
          title="BBPOS Chipper 2X"
          subtitle="The older model. Tap, chip and swipe, over Bluetooth."
          leading={<Icon name={METHOD_ICONS.reader} />}
        />
        <Text style={textPresets.mutedBody}>Card payments work in the United States only.</Text>
      </ScrollBody>
    </Screen>
  );
}
