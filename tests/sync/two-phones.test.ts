import fc from 'fast-check';

import * as Api from '../../src/Api/generated';
import { selectRecords } from '../../src/Storage/cached-records';
import { retryAction } from '../../src/Sync/action-decisions';
import { createServerTenant } from '../support/server-tenant';
import { createServerPhone } from '../support/test-phones';
import { startPhone } from './simulated-phone';
import { WriteLog } from './write-log';

const QUEUED_WRITE = /^(POST|PATCH) \/(contacts|notes|tasks)/;
const SERVER_ERROR = { status: 500, body: { code: 'internal_error', message: 'Internal error' } };

function pickItem(items, index) {
  return items[index % items.length];
}

async function decideConflict({ writesByValue }, phone, action, choice) {
  const [{ field, localValue, serverValue }] = action.conflicts;
  const write = writesByValue.get(localValue);
  write.isDiscarded = choice === 'server';
  write.seenValues.push(serverValue);
  await phone.resolveConflict(action.id, field, choice);
}

/** Each write enters a `value` that no other has, by which the checks trace it. */
const STEP_HANDLERS = {
  async createContact({ writesByValue }, phone, { value }) {
    await phone.createContact({ lastName: value });
    writesByValue.set(value, {});
  },
  async editContact({ writesByValue }, phone, { value, index, field }) {
    const { id: contactId } = pickItem(await phone.searchContacts(''), index);
    const original = await phone.editContact(contactId, { [field]: value });
    writesByValue.set(value, { contactId, field, seenValues: [original[field]] });
  },
  async addNote({ writesByValue }, phone, { value, index }) {
    await phone.addNote(pickItem(await phone.searchContacts(''), index).id, value);
    writesByValue.set(value, {});
  },
  async createTask({ writesByValue }, phone, { value, index }) {
    const { id: contactId } = pickItem(await phone.searchContacts(''), index);
    await phone.createTask({ title: value, contactId });
    writesByValue.set(value, {});
  },
  async updateTask({ writesByValue }, phone, { value, index }) {
    const task = pickItem(await phone.readTasks(), index);
    if (task) {
      await phone.updateTask(task.id, { title: value, done: !task.done });
      writesByValue.set(value, {});
    }
  },
  async resolveConflict(simulation, phone, { choice }) {
    const action = (await phone.readPendingActions()).find(({ status }) => status === 'conflict');
    if (action) {
      await decideConflict(simulation, phone, action, choice);
    }
  },
  injectFault: (_simulation, phone, { route, fault }) => phone.network.injectFault(route, fault),
  async flagActions(_simulation, phone) {
    phone.network.injectFault(QUEUED_WRITE, SERVER_ERROR, Infinity);
    phone.network.setCondition('online');
    for (let attempt = 0; attempt < 5; attempt++) {
      await phone.syncNow();
    }
    phone.network.clearFaults();
  },
  setCondition: (_simulation, phone, { condition }) => phone.network.setCondition(condition),
  syncNow: (_simulation, phone) => phone.syncNow(),
  restartApp: (_simulation, phone) => phone.restartApp(),
};

const stepArbitrary = fc.record({
  // Conflicts need two edits of one field and a sync, so those steps are more frequent.
  name: fc.constantFrom(
    ...Object.keys(STEP_HANDLERS),
    'editContact',
    'editContact',
    'editContact',
    'syncNow',
    'injectFault',
  ),
  phoneIndex: fc.nat(1),
  index: fc.constantFrom(0, 0, 1, 2),
  field: fc.constantFrom('company', 'address'),
  choice: fc.constantFrom('local', 'server'),
  route: fc.constantFrom(QUEUED_WRITE, /^PATCH/, /^GET/),
  fault: fc.constantFrom('drop-request', 'lose-response'),
  condition: fc.constantFrom('online', 'offline', 'captive-portal'),
});

async function startSimulation() {
  const tenant = await createServerTenant();
  await tenant.addContact({ lastName: 'Adams' });
  const sessions = [tenant, await tenant.signInColleague()];
  const writeLog = new WriteLog();
  const phones = await Promise.all(
    sessions.map(({ credentials }) =>
      startPhone(createServerPhone(writeLog.serverAdapter), credentials),
    ),
  );
  return { sessions, phones, writeLog, writesByValue: new Map() };
}

/** Repairs the network. Each phone syncs twice, to download what the other one has uploaded. */
async function syncBothPhones({ phones, writeLog }) {
  for (const { network } of phones) {
    network.clearFaults();
    network.setCondition('online');
  }
  await writeLog.waitForRequests();
  for (const phone of [...phones, ...phones]) {
    expect(await phone.syncNow()).toBeNull();
  }
}

/** Retries each flagged action and keeps the local value of each conflict, oldest action first. */
async function decideAllActions(simulation) {
  for (const phone of simulation.phones) {
    for (
      let [action] = await phone.readPendingActions();
      action;
      [action] = await phone.readPendingActions()
    ) {
      expect(['flagged', 'conflict']).toContain(action.status);
      await (action.status === 'flagged'
        ? retryAction(phone.session, action.id)
        : decideConflict(simulation, phone, action, 'local'));
      await phone.session.queue.replayActions();
    }
  }
}

async function expectUnappliedWritesAreListed({ phones, writeLog, writesByValue }) {
  const actions = await Promise.all(phones.map(phone => phone.readPendingActions()));
  const listedText = actions
    .flat()
    .map(({ title, content }) => `${title} ${content}`)
    .join('\n');
  for (const [value, { isDiscarded }] of writesByValue) {
    if (writeLog.countCommits(value) === 0 && !isDiscarded) {
      expect(listedText).toContain(value);
    }
  }
}

function expectWritesAppliedOnce({ writeLog, writesByValue }) {
  for (const [value, { isDiscarded }] of writesByValue) {
    expect([value, writeLog.countCommits(value)]).toEqual([value, isDiscarded ? 0 : 1]);
  }
}

function expectEditsReplacedOnlySeenValues({ writeLog, writesByValue }) {
  for (const [value, { contactId, field, seenValues, isDiscarded }] of writesByValue) {
    if (seenValues && !isDiscarded) {
      const history = [null, ...writeLog.listVersions(contactId).map(contact => contact[field])];
      expect(seenValues).toContain(history[history.indexOf(value) - 1]);
    }
  }
}

async function expectCacheEqualsServer(phone, { client }) {
  const contacts = (await Api.listContactChanges({ client })).data.items;
  const tasks = (await Api.listTasks({ client })).data.items;
  const readTable = async table => new Set(await selectRecords(phone.session.database, table));
  expect(await readTable('contacts')).toEqual(new Set(contacts));
  expect(await readTable('tasks')).toEqual(new Set(tasks));

  const notes = [];
  for (const { id } of contacts) {
    await phone.openContact(id);
    notes.push(...(await Api.listContactNotes({ client, path: { id } })).data.items);
  }
  expect(await readTable('notes')).toEqual(new Set(notes));
}

async function runSimulation(steps) {
  const simulation = await startSimulation();
  const { phones, sessions } = simulation;
  for (const [stepIndex, step] of steps.entries()) {
    await STEP_HANDLERS[step.name](simulation, phones[step.phoneIndex], {
      ...step,
      value: `Value <${stepIndex}>`,
    });
  }

  await syncBothPhones(simulation);
  await expectUnappliedWritesAreListed(simulation);

  await decideAllActions(simulation);
  await syncBothPhones(simulation);
  expectWritesAppliedOnce(simulation);
  expectEditsReplacedOnlySeenValues(simulation);
  for (const [phoneIndex, phone] of phones.entries()) {
    await expectCacheEqualsServer(phone, sessions[phoneIndex]);
    phone.killApp();
  }
}

test.each([1, 2, 3])(
  'two phones apply each write exactly once and converge (seed %i)',
  async seed => {
    const stepsArbitrary = fc.array(fc.noBias(stepArbitrary), {
      minLength: 20,
      maxLength: 60,
      size: 'max',
    });

    // Shrinking would replay hundreds of simulations and exceed the test's timeout.
    await fc.assert(fc.asyncProperty(stepsArbitrary, runSimulation), {
      seed,
      numRuns: 8,
      endOnFailure: true,
    });
  },
);
