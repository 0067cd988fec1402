import { useServices } from '../Services/app-services';
import type { LabeledAction } from './TextButton';

/** Returns the action that is offered for a denied permission. */
export function useOpenSettingsAction(): LabeledAction {
  const { permissions } = useServices();
  return { label: 'Open Settings', onPress: () => void permissions.openSettings() };
}
