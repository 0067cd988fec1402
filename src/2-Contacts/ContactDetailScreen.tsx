import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { ConflictSheet } from '../Components/ConflictSheet';
import { IconButton } from '../Components/IconButton';
import { Screen } from '../Components/Screen';
import { NotDownloadedState, QueryFallback } from '../Components/screen-states';
import { SectionedList } from '../Components/SectionedList/SectionedList';
import { formatContactName } from '../Formatting/names';
import type { TabStackScreenProps } from '../route-params';
import { useGetContactRecordQuery, useRecordContactViewMutation } from '../State/contact-endpoints';
import { useDownloadContactRecordQuery } from '../State/download-endpoints';
import { useAppSelector } from '../State/hooks';
import { useResolveConflictMutation, useGetConflictedEditQuery } from '../State/queue-endpoints';
import { selectIsOnline } from '../State/sync-slice';
import type { ContactRecord } from '../Storage/contact-record';
import { ContactSummary } from './ContactSummary';
import { NoteComposerSheet } from './NoteComposerSheet';
import { useHistorySections } from './use-history-sections';

export function ContactDetailScreen({
  navigation,
  route,
}: TabStackScreenProps<'ContactDetail'>): ReactElement {
  const { contactId } = route.params;
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const recordQuery = useGetContactRecordQuery(contactId);
  const record = recordQuery.data;
  const { isError: hasDownloadFailed, refetch: downloadRecord } =
    useDownloadContactRecordQuery(contactId);
  const [recordContactView] = useRecordContactViewMutation();

  useEffect(() => {
    void recordContactView(contactId);
  }, [contactId, recordContactView]);

  useEffect(() => {
    if (isFocused && isOnline) {
      void downloadRecord();
    }
  }, [isFocused, isOnline, downloadRecord]);

  if (!record) {
    return (
      <Screen title="Contact" onBack={() => navigation.goBack()}>
        {record === null ? (
          <NotDownloadedState
            isDownloading={!hasDownloadFailed}
            onRetry={() => void downloadRecord()}
          />
        ) : (
          <QueryFallback query={recordQuery} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={formatContactName(record.contact)}
      onBack={() => navigation.goBack()}
      headerAction={
        <IconButton
          icon="pencil-outline"
          accessibleName="Edit contact"
          onPress={() => navigation.navigate('ContactForm', { contactId })}
        />
      }
    >
      <RecordList
        record={record}
        hasDownloadFailed={hasDownloadFailed}
        onRefresh={downloadRecord}
      />
    </Screen>
  );
}

interface RecordListProps {
  record: ContactRecord;
  hasDownloadFailed: boolean;
  onRefresh: () => Promise<unknown>;
}

function RecordList({ record, hasDownloadFailed, onRefresh }: RecordListProps): ReactElement {
  const [isComposingNote, setIsComposingNote] = useState(false);
  const onAddNote = useCallback(() => setIsComposingNote(true), []);
  const sections = useHistorySections({ record, hasDownloadFailed, onAddNote });

  const conflictedEdit = useGetConflictedEditQuery(record.contact.id).data ?? undefined;
  const [postponedEditId, setPostponedEditId] = useState<string>();
  const [resolveConflict] = useResolveConflictMutation();

  return (
    <>
      <SectionedList
        sections={sections}
        header={
          <ContactSummary
            record={record}
            onReviewConflict={conflictedEdit && (() => setPostponedEditId(undefined))}
          />
        }
        onRefresh={onRefresh}
      />
      {isComposingNote && (
        <NoteComposerSheet
          contactId={record.contact.id}
          onClose={() => setIsComposingNote(false)}
        />
      )}
      {conflictedEdit && conflictedEdit.id !== postponedEditId && (
        <ConflictSheet
          edit={conflictedEdit}
          onResolve={resolution => resolveConflict(resolution).unwrap()}
          onClose={() => setPostponedEditId(conflictedEdit.id)}
        />
      )}
    </>
  );
}
