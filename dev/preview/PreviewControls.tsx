import { type ReactElement, useLayoutEffect, useState, useSyncExternalStore } from 'react';

import type { PermissionName } from '../../src/Services/device-services';
import type { CollectionBehavior, FakeCardTerminal } from '../services/fake-card-terminal';
import type { NetworkCondition } from '../services/fake-network';
import type { FakePhone } from '../services/fake-phone';
import { waitForFileWrites } from './browser-file-store';
import { DisplayControls } from './DisplayControls';
import { CheckboxControl, SelectControl } from './form-controls';
import { useQueryParameter } from './use-query-parameter';

const NETWORK_LABELS: Record<NetworkCondition, string> = {
  online: 'Online',
  offline: 'Airplane mode',
  hanging: 'Bad Wi-Fi (requests hang)',
  'captive-portal': 'Wi-Fi with a sign-in page',
};

const CARD_LABELS: Record<CollectionBehavior, string> = {
  success: 'Approved',
  decline: 'Declined',
  timeout: 'Approved, but the reader times out',
  wait: 'Never presented',
  hang: 'The reader stops responding',
};

const TAP_TO_PAY_LABELS = { supported: 'Supported', unsupported: 'Not supported' };

const PERMISSION_NAMES: PermissionName[] = ['camera', 'bluetooth', 'location'];

const POLL_INTERVAL_MS = 200;

/** The stand-ins have no change events, so the controls poll their state. */
function subscribeByPolling(onPoll: () => void): () => void {
  const timer = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function setNextOutcome(cardTerminal: FakeCardTerminal, outcome: CollectionBehavior): void {
  cardTerminal.nextOutcome = outcome;
}

function setTapToPaySupport(phone: FakePhone, isSupported: boolean): void {
  phone.deviceInfo.setTapToPaySupport(isSupported);
  phone.cardTerminal.supportsTapToPay = isSupported;
}

async function restartApp(): Promise<void> {
  await waitForFileWrites();
  location.reload();
}

/** The app checks the phone's hardware once per launch, so a change restarts it. */
function TapToPayControl({ phone }: { phone: FakePhone }): ReactElement {
  const [support, setSupport] = useQueryParameter('tap', TAP_TO_PAY_LABELS, 'supported');

  useLayoutEffect(() => setTapToPaySupport(phone, support === 'supported'), [phone, support]);

  return (
    <SelectControl
      label="Tap to pay"
      optionLabels={TAP_TO_PAY_LABELS}
      value={support}
      onChange={newSupport => {
        setSupport(newSupport);
        void restartApp();
      }}
    />
  );
}

function NetworkControl({ network }: Pick<FakePhone, 'network'>): ReactElement {
  const [condition, setCondition] = useQueryParameter('network', NETWORK_LABELS, 'online');

  useLayoutEffect(() => network.setCondition(condition), [network, condition]);

  return (
    <SelectControl
      label="Network"
      optionLabels={NETWORK_LABELS}
      value={condition}
      onChange={setCondition}
    />
  );
}

function ScanForm({ scanner }: Pick<FakePhone, 'scanner'>): ReactElement {
  const [code, setCode] = useState('');
  const isScanning = useSyncExternalStore(subscribeByPolling, () => scanner.isScanning());

  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        scanner.scanCode(code);
      }}
    >
      <label className="field">
        Code in front of the camera
        <input type="text" required value={code} onChange={event => setCode(event.target.value)} />
      </label>
      <button disabled={!isScanning}>{isScanning ? 'Scan' : 'The camera is off'}</button>
    </form>
  );
}

export function PreviewControls({ phone }: { phone: FakePhone }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const nextOutcome = useSyncExternalStore(
    subscribeByPolling,
    () => phone.cardTerminal.nextOutcome,
  );

  return (
    <>
      <button
        className="handle"
        aria-label="Simulated phone controls"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      />
      <div className="panel">
        <h2>Simulated phone</h2>
        <NetworkControl network={phone.network} />
        <ScanForm scanner={phone.scanner} />
        <SelectControl
          label="Next card"
          optionLabels={CARD_LABELS}
          value={nextOutcome}
          onChange={outcome => setNextOutcome(phone.cardTerminal, outcome)}
        />
        <TapToPayControl phone={phone} />
        {PERMISSION_NAMES.map(name => (
          <CheckboxControl
            key={name}
            label={`Deny ${name} permission`}
            onChange={isDenied => phone.permissions.setGranted(name, !isDenied)}
          />
        ))}
        <DisplayControls />
        <button onClick={() => void restartApp()}>Restart the app</button>
      </div>
    </>
  );
}
