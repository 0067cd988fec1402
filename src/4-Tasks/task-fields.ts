import { zNewTask } from '../Api/generated/zod.gen';
import type { FieldDescriptor } from '../Components/FieldForm/field-descriptor';
import type { TaskFields } from '../Storage/pending-action';

export const TASK_TEXT_FIELDS: FieldDescriptor<TaskFields>[] = [
  {
    name: 'title',
    label: 'Title',
    schema: zNewTask.shape.title,
    requiredMessage: 'Enter a title',
    inputProps: { autoCapitalize: 'sentences', autoComplete: 'off' },
  },
];
