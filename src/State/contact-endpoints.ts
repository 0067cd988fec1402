import { cleanText } from '../Formatting/text';
import { findCloseMatches } from '../Storage/close-matches';
import { type ContactRecord, readContactRecord } from '../Storage/contact-record';
import { findContactByEmail, searchCachedContacts } from '../Storage/contact-search';
import { type LocalContact, readContact } from '../Storage/contacts';
import { completeDownload } from '../Storage/downloads';
import { FIRST_PAGE_CURSOR, getNextCursor, type PageCursor } from '../Storage/page-cursor';
import type { ContactFields } from '../Storage/pending-action';
import { listRecentContacts, saveContactView } from '../Storage/recent-contacts';
import { buildContactCreate, buildContactEdit, buildNote } from '../Sync/action-builders';
import { updateCache } from '../Sync/cache-updates';
import { downloadContactMatches } from '../Sync/contact-downloads';
import { cacheApi, serverApi, withSession } from './base-apis';

const DUPLICATE_LOOKUP_TIMEOUT_MS = 1000;

interface ContactEdit {
  /** The contact as it was when editing began. */
  original: LocalContact;
  values: Partial<ContactFields>;
}

interface DuplicateLookup {
  email: string;
  excludedContactId?: string;
}

export const contactApi = cacheApi.injectEndpoints({
  endpoints: build => ({
    searchContacts: build.infiniteQuery<LocalContact[], string, PageCursor>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE_CURSOR,
        getNextPageParam: getNextCursor,
      },
      queryFn: withSession(({ database }, { queryArg, pageParam }) =>
        searchCachedContacts(database, queryArg, pageParam),
      ),
      providesTags: ['contacts'],
    }),
    getCloseMatches: build.query<LocalContact[], string>({
      queryFn: withSession(({ database }, query) => findCloseMatches(database, query)),
      providesTags: ['contacts'],
    }),
    getContact: build.query<LocalContact | null, string>({
      queryFn: withSession(({ database }, contactId) => readContact(database, contactId)),
      providesTags: ['contacts'],
    }),
    getContactRecord: build.query<ContactRecord | null, string>({
      queryFn: withSession(({ database, staffUser }, contactId) =>
        readContactRecord(database, contactId, staffUser),
      ),
      providesTags: ['contacts', 'invoices', 'notes', 'transactions', 'tasks'],
    }),
    getRecentContacts: build.query<LocalContact[], void>({
      queryFn: withSession(({ database }) => listRecentContacts(database)),
      providesTags: ['contacts', 'recent_contacts'],
    }),
    recordContactView: build.mutation<void, string>({
      queryFn: withSession((session, contactId) =>
        updateCache(session, async transaction => {
          await saveContactView(transaction, contactId);
          return ['recent_contacts'];
        }),
      ),
    }),
    createContact: build.mutation<string, ContactFields>({
      queryFn: withSession(async ({ database, queue }, fields) => {
        const action = buildContactCreate(fields);
        const { contactId } = action.payload;
        // A new contact has no history to download.
        await completeDownload(database, `contacts/${contactId}`);
        await queue.enqueue(action);
        return contactId;
      }),
    }),
    editContact: build.mutation<void, ContactEdit>({
      queryFn: withSession(async ({ queue }, { original, values }) => {
        const action = buildContactEdit(original, values);
        if (action !== null) {
          await queue.enqueue(action);
        }
      }),
    }),
    addNote: build.mutation<void, { contactId: string; body: string }>({
      queryFn: withSession(({ queue }, { contactId, body }) =>
        queue.enqueue(buildNote(contactId, body)),
      ),
    }),
  }),
});

export const {
  useSearchContactsInfiniteQuery,
  useGetCloseMatchesQuery,
  useGetContactQuery,
  useGetContactRecordQuery,
  useGetRecentContactsQuery,
  useRecordContactViewMutation,
  useCreateContactMutation,
  useEditContactMutation,
  useAddNoteMutation,
} = contactApi;

export const duplicateApi = serverApi.injectEndpoints({
  endpoints: build => ({
    findDuplicateContact: build.query<LocalContact | null, DuplicateLookup>({
      queryFn: withSession(async (session, { email, excludedContactId }) => {
        // A colleague may have created the contact since the last sync.
        const download = downloadContactMatches(session, email);
        await session.reachability.waitForResponse(download, DUPLICATE_LOOKUP_TIMEOUT_MS);
        return findContactByEmail(session.database, cleanText(email), excludedContactId);
      }),
    }),
  }),
});

export const { useLazyFindDuplicateContactQuery } = duplicateApi;
