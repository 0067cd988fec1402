import { type ReactElement, useState } from 'react';

import { Button } from '../Components/Button';
import { ConfirmSheet } from '../Components/ConfirmSheet';
import { formatCount } from '../Formatting/text';
import { useAppDispatch, useAppSelector } from '../State/hooks';
import { selectUnfinishedPayments } from '../State/payment-slice';
import { signOut } from '../State/session-thunks';
import { selectIsOnline } from '../State/sync-slice';

/** Signs out, after a warning if work is unfinished or signing in again would be impossible. */
export function SignOutButton({ pendingCount }: { pendingCount: number }): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const paymentCount = useAppSelector(selectUnfinishedPayments).length;
  const [warning, setWarning] = useState<string | null>(null);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function startSignOut(): void {
    setWarning(null);
    setIsSigningOut(true);
    void dispatch(signOut());
  }

  function requestSignOut(): void {
    const sentences = [
      pendingCount > 0 &&
        `${formatCount(pendingCount, 'change')} won't reach your team until you sign in on this phone again.`,
      paymentCount > 0 &&
        `${formatCount(paymentCount, 'unfinished payment')} will be checked when you sign in on this phone again.`,
      !isOnline && "You're offline, and signing in needs internet.",
    ].filter(Boolean);
    if (sentences.length > 0) {
      setWarning(sentences.join(' '));
    } else {
      startSignOut();
    }
  }

  return (
    <>
      <Button label="Sign out" isBusy={isSigningOut} onPress={requestSignOut} />
      {warning !== null && (
        <ConfirmSheet
          title="Sign out?"
          message={warning}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={startSignOut}
          onCancel={() => setWarning(null)}
        />
      )}
    </>
  );
}
