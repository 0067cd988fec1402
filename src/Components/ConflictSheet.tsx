import { type ReactElement, type ReactNode, useState } from 'react';
import { Text } from 'react-native';

import { formatDayAndTime } from '../Formatting/dates';
import { joinDetails } from '../Formatting/text';
import type { ContactFieldName, FieldConflict } from '../Storage/pending-action';
import { textPresets } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { ErrorText } from './ErrorText';
import { Sheet, SheetMessage } from './Sheet';
import { SplitRow } from './SplitRow';
import { TextButton } from './TextButton';
import { SAVE_FAILED_MESSAGE } from './toasts';

const FIELD_QUESTIONS: Record<ContactFieldName, string> = {
  firstName: 'Which first name?',
  lastName: 'Which last name?',
  company: 'Which company?',
  email: 'Which email address?',
  phone: 'Which phone number?',
  address: 'Which address?',
};

type Choice = 'local' | 'server';

interface ConflictSheetProps {
  edit: { id: string; contactName: string; conflicts: FieldConflict[] };
  /** Rejects if the choice cannot be stored. */
  onResolve: (resolution: {
    actionId: string;
    field: ContactFieldName;
    choice: Choice;
  }) => Promise<void>;
  onClose: () => void;
}

/** Shows both values of the first field that two people changed, and asks which to keep. */
export function ConflictSheet({
  edit,
  onResolve,
  onClose,
}: ConflictSheetProps): ReactElement | null {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [conflict] = edit.conflicts;
  if (conflict === undefined) {
    return null;
  }
  const { field } = conflict;
  const editorName = conflict.changedByName ?? 'The office';

  function chooseValue(choice: Choice): void {
    onResolve({ actionId: edit.id, field, choice }).catch(() =>
      setErrorMessage(SAVE_FAILED_MESSAGE),
    );
  }

  return (
    <Sheet title={FIELD_QUESTIONS[field]} onClose={onClose}>
      <SheetMessage>{`${editorName} also changed it for ${edit.contactName}.`}</SheetMessage>
      <ValueCard caption="Yours" value={conflict.localValue}>
        <Button label="Keep mine" kind="accent" onPress={() => chooseValue('local')} />
      </ValueCard>
      <ValueCard
        caption={joinDetails(editorName, formatDayAndTime(conflict.changedAt))}
        value={conflict.serverValue}
      >
        <Button label="Keep theirs" kind="outline" onPress={() => chooseValue('server')} />
      </ValueCard>
      <ErrorText message={errorMessage} />
      <TextButton label="Decide later" onPress={onClose} />
    </Sheet>
  );
}

interface ValueCardProps {
  caption: string;
  value: string | null;
  children: ReactNode;
}

function ValueCard({ caption, value, children }: ValueCardProps): ReactElement {
  return (
    <Card>
      <SplitRow trailing={children}>
        <Text style={textPresets.detail}>{caption}</Text>
        <Text style={textPresets.input}>{value || '(removed)'}</Text>
      </SplitRow>
    </Card>
  );
}
