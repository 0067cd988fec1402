import { type ReactElement, useEffect } from 'react';

import { Button } from '../Components/Button';
import { PaymentsOfflineNotice } from '../Components/PaymentsOfflineNotice';
import { Screen } from '../Components/Screen';
import { EmptyState } from '../Components/screen-states';
import { ScrollBody } from '../Components/ScrollBody';
import { METHOD_ICONS } from '../Components/TransactionCard';
import { useKeepAwake } from '../Components/use-keep-awake';
import { useOpenSettingsAction } from '../Components/use-open-settings-action';
import { WarningCard } from '../Components/WarningCard';
import type { RootScreenProps } from '../route-params';
import { useAppDispatch, useAppSelector } from '../State/hooks';
import { selectReader } from '../State/payment-slice';
import { preconnectMethod } from '../State/payment-thunks';
import { selectIsOnline } from '../State/sync-slice';
import type { PaymentProblem } from '../Sync/payments/payment-outcome';
import { getMethodStatus } from '../Sync/payments/reader-state';
import { describeProblem } from './problem-messages';
import {
  ActivityCard,
  DiscoveredReaderCard,
  PairedReaderCard,
  UpdateOfferCard,
  UpdateProgressCard,
} from './reader-cards';
import { useReaderActions } from './use-reader-actions';

/** A required update starts while connecting, without an offer that estimates its duration. */
const REQUIRED_UPDATE_MINUTES = 15;

export function CardReaderScreen({ navigation }: RootScreenProps<'CardReader'>): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const reader = useAppSelector(selectReader);
  const actions = useReaderActions();
  const { pairedReader, availableUpdateMinutes, updateProgress } = reader;
  const status = getMethodStatus(reader, 'reader');
  useKeepAwake();

  useEffect(() => {
    if (isOnline) {
      dispatch(preconnectMethod('reader'));
    }
  }, [dispatch, isOnline]);

  function renderReaders(): ReactElement {
    if (pairedReader !== null) {
      return <PairedReaderCard reader={pairedReader} isConnected={status === 'connected'} />;
    }
    if (status === 'connecting') {
      return <ActivityCard title="Connecting" subtitle="Keep the reader near the phone." />;
    }
    if (actions.scanStatus === 'scanning') {
      return (
        <>
          <ActivityCard
            title="Looking for readers"
            subtitle="Choose the one whose serial number is on the back of yours."
          />
          {reader.discoveredReaders.map(found => (
            <DiscoveredReaderCard
              key={found.serialNumber}
              reader={found}
              onPress={() => actions.pairReader(found.serialNumber)}
            />
          ))}
        </>
      );
    }
    return (
      <EmptyState
        icon={actions.problem ? undefined : METHOD_ICONS.reader}
        title="No reader paired"
        message={
          actions.scanStatus === 'ended' && !actions.problem
            ? "Didn't see your reader? Check that it's charged, on, and not connected to another phone."
            : "Turn the reader on and keep it nearby. Pair it here, not in the phone's Bluetooth settings."
        }
      />
    );
  }

  function renderButtons(): ReactElement {
    const isIdle = status === 'disconnected';
    if (pairedReader !== null) {
      return (
        <>
          {isIdle && (
            <Button label="Connect" isDisabled={!isOnline} onPress={actions.connectReader} />
          )}
          {status === 'connected' && <Button label="Done" onPress={() => navigation.goBack()} />}
          <Button
            label="Forget this reader"
            kind="outline"
            isDisabled={updateProgress !== null}
            onPress={actions.forgetReader}
          />
        </>
      );
    }
    if (actions.scanStatus === 'scanning') {
      return (
        <Button
          label="Stop scanning"
          kind="outline"
          isDisabled={!isIdle}
          onPress={actions.stopScan}
        />
      );
    }
    return (
      <Button
        label="Scan for readers"
        isDisabled={!isOnline || !isIdle}
        onPress={actions.startScan}
      />
    );
  }

  return (
    <Screen
      title="Card reader"
      onBack={() => navigation.goBack()}
      footer={
        <>
          {!isOnline && <PaymentsOfflineNotice />}
          {renderButtons()}
        </>
      }
    >
      <ScrollBody>
        {actions.problem && <ProblemCard problem={actions.problem} />}
        {renderReaders()}
        {status !== 'disconnected' && updateProgress !== null && (
          <UpdateProgressCard
            progress={updateProgress}
            maxMinutes={availableUpdateMinutes ?? REQUIRED_UPDATE_MINUTES}
          />
        )}
        {status === 'connected' && updateProgress === null && availableUpdateMinutes !== null && (
          <UpdateOfferCard
            maxMinutes={availableUpdateMinutes}
            isDisabled={!isOnline}
            onInstall={actions.installUpdate}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

function ProblemCard({ problem }: { problem: PaymentProblem }): ReactElement {
  const { title, message, remedy } = describeProblem(problem);
  const openSettingsAction = useOpenSettingsAction();
  return (
    <WarningCard
      title={title}
      message={message}
      action={remedy === 'openSettings' ? openSettingsAction : undefined}
    />
  );
}
