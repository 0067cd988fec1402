import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../Components/IconButton';
import { Screen } from '../Components/Screen';
import type { LabeledAction } from '../Components/TextButton';
import { useIsKeyboardVisible } from '../Components/use-is-keyboard-visible';
import { useKeepAwake } from '../Components/use-keep-awake';
import { useOpenSettingsAction } from '../Components/use-open-settings-action';
import { useToday } from '../Components/use-today';
import { WarningCard } from '../Components/WarningCard';
import { formatDate, getStartDate } from '../Formatting/dates';
import type { TabStackScreenProps } from '../route-params';
import { useAppSelector } from '../State/hooks';
import { selectPaymentsEnabled } from '../State/session-slice';
import type { LocalEvent } from '../Storage/events';
import type { ResultAttendee } from '../Sync/events/check-in';
import { spacing } from '../theme';
import { AttendeeList } from './AttendeeList';
import { CheckInCounter } from './event-cards';
import { EventLoader } from './EventLoader';
import { RefusalNotice } from './RefusalNotice';
import { ResultCard } from './ResultCard';
import { ScannerPanel } from './ScannerPanel';
import { useCamera } from './use-camera';
import { type LatestResult, useCheckIn } from './use-check-in';

type CheckInScreenProps = TabStackScreenProps<'CheckIn'>;

export function CheckInScreen(props: CheckInScreenProps): ReactElement {
  return (
    <EventLoader
      eventId={props.route.params.eventId}
      renderScreen={event => <CheckInView event={event} {...props} />}
    />
  );
}

function CheckInView({
  event,
  navigation,
  route,
}: CheckInScreenProps & { event: LocalEvent }): ReactElement {
  const { eventId, walkUpId } = route.params;
  const openSettingsAction = useOpenSettingsAction();
  const paymentsEnabled = useAppSelector(selectPaymentsEnabled);
  const isKeyboardVisible = useIsKeyboardVisible();
  const today = useToday();
  const camera = useCamera();
  const [latestResult, actions] = useCheckIn(event);
  useKeepAwake();

  // `walkUpId` is set before the payment screens open, so its result shows once they close.
  useFocusEffect(
    useCallback(() => {
      if (walkUpId !== undefined) {
        navigation.setParams({ walkUpId: undefined });
        actions.showWalkUpResult(walkUpId);
      }
    }, [walkUpId, navigation, actions]),
  );

  const selectAttendee = useCallback(
    ({ id, status }: ResultAttendee) => {
      if (status === 'pending_payment' && paymentsEnabled) {
        navigation.navigate('PaymentAmount', { kind: 'registration', eventId, registrationId: id });
        navigation.setParams({ walkUpId: id });
      } else {
        actions.checkInAttendee(id);
      }
    },
    [eventId, paymentsEnabled, navigation, actions],
  );

  const openWalkUp = useCallback(
    (name?: string) => navigation.navigate('WalkUp', { eventId, name }),
    [eventId, navigation],
  );

  function getResultAction({ attendee, message, source }: LatestResult): LabeledAction | null {
    // A ticket that is scanned twice is no reason to undo its first use.
    const isDuplicateScan = message.tone === 'duplicate' && source === 'scan';
    if (attendee?.status === 'checked_in' && !isDuplicateScan) {
      return { label: 'Undo', onPress: () => actions.undoCheckIn(attendee) };
    }
    if (attendee?.status === 'pending_payment' && message.tone === 'refusal' && paymentsEnabled) {
      return { label: 'Pay', onPress: () => selectAttendee(attendee) };
    }
    return null;
  }

  const resultCard = latestResult && (
    <ResultCard
      message={latestResult.message}
      action={getResultAction(latestResult)}
      onOpenContact={contactId => navigation.navigate('ContactDetail', { contactId })}
    />
  );
  const hasScanner = camera.status === 'requesting' || camera.status === 'ready';

  return (
    <Screen
      title={event.name}
      onBack={() => navigation.goBack()}
      headerAction={
        <IconButton
          icon="gift-outline"
          accessibleName="Raffle"
          onPress={() => navigation.navigate('Raffle', { eventId })}
        />
      }
    >
      {!isKeyboardVisible && (
        <ScrollView {...PANEL_PROPS} style={[styles.panel, hasScanner && styles.panelWithScanner]}>
          <CheckInCounter event={event} onWalkUp={openWalkUp} />
          {getStartDate(event) > today && (
            <WarningCard
              icon="calendar-alert"
              message={`This event isn't until ${formatDate(event.startsAt)}.`}
            />
          )}
          {hasScanner && (
            <ScannerPanel
              hasPermission={camera.status === 'ready'}
              resultCard={resultCard}
              onCodeScanned={actions.scanCode}
              onUnavailable={camera.reportUnavailable}
            />
          )}
          <RefusalNotice eventId={eventId} onReview={() => navigation.navigate('Sync')} />
          {camera.status === 'denied' && (
            <WarningCard
              icon="camera-off-outline"
              message="Allow camera access to scan tickets, or search below."
              action={openSettingsAction}
            />
          )}
          {camera.status === 'unavailable' && (
            <WarningCard
              icon="camera-off-outline"
              message="The camera isn't available. Search below instead."
              action={{ label: 'Try again', onPress: camera.retryCamera }}
            />
          )}
        </ScrollView>
      )}
      <View style={styles.list}>
        <AttendeeList
          eventId={eventId}
          isDownloaded={event.isDownloaded}
          onSelect={selectAttendee}
          onWalkUp={openWalkUp}
        />
      </View>
      {/* Below the list, a new result cannot move a row that is about to be tapped. */}
      {resultCard && (isKeyboardVisible || !hasScanner) && (
        <ScrollView {...PANEL_PROPS} style={styles.panel}>
          {resultCard}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  // The scanner fills the rest of this height, so its result stays in view when a banner appears.
  panelWithScanner: { minHeight: '56%' },
  panelContent: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.tight,
    paddingBottom: spacing.gap,
  },
  list: { flex: 1, minHeight: 120 },
});

/** A panel takes its content's height, and scrolls when large text would leave the list none. */
const PANEL_PROPS = {
  contentContainerStyle: styles.panelContent,
  alwaysBounceVertical: false,
  keyboardShouldPersistTaps: 'handled',
  indicatorStyle: 'white',
} as const;
