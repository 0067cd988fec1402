import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useCallback, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ContactPicker } from '../Components/ContactPicker';
import { FieldForm } from '../Components/FieldForm/FieldForm';
import { SaveFooter } from '../Components/FieldForm/SaveFooter';
import { useSubmitForm } from '../Components/FieldForm/use-submit-form';
import { Screen } from '../Components/Screen';
import { QueryFallback } from '../Components/screen-states';
import { ScrollBody } from '../Components/ScrollBody';
import { SwitchRow } from '../Components/SwitchRow';
import { showToast } from '../Components/toasts';
import type { TabStackScreenProps } from '../route-params';
import { useGetContactQuery } from '../State/contact-endpoints';
import {
  useCreateTaskMutation,
  useGetTaskQuery,
  useUpdateTaskMutation,
} from '../State/task-endpoints';
import { useContactSearch } from '../State/use-contact-search';
import type { LocalContact } from '../Storage/contacts';
import type { TaskFields } from '../Storage/pending-action';
import type { TaskListEntry } from '../Storage/tasks';
import { spacing } from '../theme';
import { DueDateField } from './DueDateField';
import { TASK_TEXT_FIELDS } from './task-fields';

type ScreenProps = TabStackScreenProps<'TaskForm'>;

export function TaskFormScreen(props: ScreenProps): ReactElement {
  const { taskId } = props.route.params;
  const taskQuery = useGetTaskQuery(taskId ?? skipToken);

  if (taskId !== undefined && !taskQuery.data) {
    return (
      <Screen title="Edit task" onBack={() => props.navigation.goBack()}>
        <QueryFallback query={taskQuery} />
      </Screen>
    );
  }
  return <TaskForm {...props} task={taskQuery.data ?? undefined} />;
}

function TaskForm({
  navigation,
  route,
  task,
}: ScreenProps & { task?: TaskListEntry }): ReactElement {
  const [defaultValues] = useState<TaskFields>({
    title: task?.title ?? '',
    dueDate: task?.dueDate ?? null,
    contactId: task?.contactId ?? route.params.contactId ?? null,
    done: task?.done ?? false,
  });
  const form = useForm({ defaultValues });
  const [createTask] = useCreateTaskMutation();
  const [updateTask] = useUpdateTaskMutation();
  const submitForm = useSubmitForm(form, async values => {
    if (task) {
      const changes = getChangedFields(defaultValues, values);
      await updateTask({ taskId: task.id, changes }).unwrap();
    } else {
      await createTask(values).unwrap();
    }
    navigation.goBack();
    showToast('success', 'Task saved');
  });

  return (
    <Screen
      title={task ? 'Edit task' : 'New task'}
      onBack={() => navigation.goBack()}
      footer={<SaveFooter form={form} onSave={submitForm} />}
    >
      <ScrollBody contentStyle={styles.content}>
        <FieldForm form={form} fields={TASK_TEXT_FIELDS} autoFocus={!task} />
        <Controller
          control={form.control}
          name="dueDate"
          render={({ field }) => <DueDateField dueDate={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={form.control}
          name="contactId"
          render={({ field }) => <ContactField contactId={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={form.control}
          name="done"
          render={({ field }) => (
            <SwitchRow label="Done" value={field.value} onChange={field.onChange} />
          )}
        />
      </ScrollBody>
    </Screen>
  );
}

/** Only changed fields are sent, so that the same user's change on another phone is kept. */
function getChangedFields(original: TaskFields, values: TaskFields): Partial<TaskFields> {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== original[name as keyof TaskFields]),
  );
}

interface ContactFieldProps {
  contactId: string | null;
  onChange: (contactId: string | null) => void;
}

function ContactField({ contactId, onChange }: ContactFieldProps): ReactElement {
  const search = useContactSearch();
  const contact = useGetContactQuery(contactId ?? skipToken).currentData ?? null;
  const selectContact = useCallback(
    (selectedContact: LocalContact | null) => onChange(selectedContact?.id ?? null),
    [onChange],
  );

  return (
    <ContactPicker label="Contact" contact={contact} search={search} onChange={selectContact} />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.page },
});
