import {
  type NavigationAction,
  StackActions,
  useNavigation,
  useNavigationState,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

const DEFAULT_PROMPT: DiscardPrompt = {
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface UnsavedChangesGuardProps {
  isActive: boolean;
  prompt?: DiscardPrompt;
}

/**
 * Asks before the screen is removed by a button, a swipe or Android's back button. A form passes
 * `isDirty && !isSubmitting`, so that its own navigation after a save goes through.
 */
export function UnsavedChangesGuard({
  isActive,
  prompt = DEFAULT_PROMPT,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const coveringScreenCount = useNavigationState(
    ({ index, routes }) => index - routes.findIndex(({ key }) => key === route.key),
  );
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => {
    setBlockedAction(data.action);
    // Pressing the active tab also removes covered screens, which cannot show a sheet.
    if (coveringScreenCount > 0) {
      navigation.dispatch(StackActions.pop(coveringScreenCount));
    }
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      {...prompt}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
