import { addDays, formatISO, subHours } from 'date-fns';
import type { TenantWrite } from '../../src/database/tenant-write.js';
import { insertTenantRows } from '../insert-rows.js';
import type { DemoRoster } from './demo-contacts.js';
import { pickItem } from './sample-names.js';

const FEATURED_NOTES = [
  'Opening a second shop on Market St in the spring. Would like a ribbon cutting.',
  'Offered to donate pastries for the next new member breakfast.',
  'Prefers a text to a call before 10 AM, when the ovens are going.',
];

const VISIT_NOTES = [
  'Dropped off the new window decal and a stack of visitor guides.',
  'Hiring two people this quarter. Sent the link to the job board.',
  'Asked about sponsoring a hole at the golf outing.',
  'Worried about parking during the Main St repaving. Promised to raise it with the city.',
  'Has not been to an event since last year. Invited them to the next mixer.',
];

const TASKS = [
  { title: 'Call about the lapsed membership', personIndex: 1, dueInDays: -2, done: false },
  { title: 'Schedule the ribbon cutting', personIndex: 0, dueInDays: 0, done: false },
  { title: 'Send the membership packet', personIndex: 5, dueInDays: 3, done: false },
  {
    title: 'Order name badges for the awards dinner',
    personIndex: null,
    dueInDays: 12,
    done: false,
  },
  { title: 'Update the sponsor brochure', personIndex: null, dueInDays: null, done: false },
  { title: 'Drop off the window decal', personIndex: 4, dueInDays: -6, done: true },
];

/** Returns the local date `dayCount` days from today, as YYYY-MM-DD. */
export function formatRelativeDate(dayCount: number): string {
  return formatISO(addDays(new Date(), dayCount), { representation: 'date' });
}

export function insertDemoNotes(
  write: TenantWrite,
  { people }: DemoRoster,
  staffUserIds: string[],
): Promise<void> {
  const featuredNotes = FEATURED_NOTES.map(body => ({ contactId: pickItem(people, 0).id, body }));
  const visitNotes = people
    .filter((_, index) => index % 3 === 1)
    .map((person, index) => ({ contactId: person.id, body: pickItem(VISIT_NOTES, index) }));
  const rows = [...featuredNotes, ...visitNotes].map((note, index) => ({
    ...note,
    authorId: pickItem(staffUserIds, index + 1),
    createdAt: subHours(`${formatRelativeDate(-1 - index * 2)}T15:20`, index % 6),
  }));
  return insertTenantRows(write, 'notes', rows);
}

/** Gives each staff user the same tasks, about different people. */
export function insertDemoTasks(
  write: TenantWrite,
  { people }: DemoRoster,
  staffUserIds: string[],
): Promise<void> {
  const rows = staffUserIds.flatMap((assigneeId, staffIndex) =>
    TASKS.map(({ title, personIndex, dueInDays, done }) => ({
      assigneeId,
      title,
      done,
      contactId: personIndex === null ? null : pickItem(people, personIndex + staffIndex * 12).id,
      dueDate: dueInDays === null ? null : formatRelativeDate(dueInDays),
      updatedAt: write.writeTime,
    })),
  );
  return insertTenantRows(write, 'tasks', rows);
}
