import {
  type LocaleConfig,
  StripeTerminalProvider,
  useStripeTerminal,
} from '@stripe/stripe-terminal-react-native';
import { type ReactElement, useEffect } from 'react';

import type { StripeCardTerminal } from './stripe-card-terminal';

interface StripeTerminalBridgeProps {
  terminal: StripeCardTerminal;
}

const LOCALE_CONFIG: LocaleConfig = { type: 'hardcoded', locale: 'en-US' };

/** Connects `terminal` to the SDK. It renders nothing and stays mounted for the life of the app. */
export function StripeTerminalBridge({ terminal }: StripeTerminalBridgeProps): ReactElement {
  return (
    <StripeTerminalProvider tokenProvider={terminal.provideToken} localeConfig={LOCALE_CONFIG}>
      <StripeHookAdapter terminal={terminal} />
    </StripeTerminalProvider>
  );
}

function StripeHookAdapter({ terminal }: StripeTerminalBridgeProps): null {
  const sdk = useStripeTerminal(terminal.sdkCallbacks);
  useEffect(() => terminal.attachSdk(sdk), [terminal, sdk]);
  return null;
}
