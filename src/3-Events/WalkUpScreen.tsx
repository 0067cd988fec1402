import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../Components/Button';
import { ContactPicker } from '../Components/ContactPicker';
import { ErrorText } from '../Components/ErrorText';
import { FieldForm } from '../Components/FieldForm/FieldForm';
import { useSubmitForm } from '../Components/FieldForm/use-submit-form';
import { PaymentsOfflineNotice } from '../Components/PaymentsOfflineNotice';
import { Screen } from '../Components/Screen';
import { EmptyState } from '../Components/screen-states';
import { ScrollBody } from '../Components/ScrollBody';
import { UnsavedChangesGuard } from '../Components/UnsavedChangesGuard';
import { WarningCard } from '../Components/WarningCard';
import { formatContactName } from '../Formatting/names';
import type { TabStackScreenProps } from '../route-params';
import { useFindAttendeeByContactQuery } from '../State/event-endpoints';
import { useAppSelector } from '../State/hooks';
import { selectPaymentsEnabled } from '../State/session-slice';
import { selectIsOnline } from '../State/sync-slice';
import { useContactSearch } from '../State/use-contact-search';
import type { LocalContact } from '../Storage/contacts';
import type { LocalEvent } from '../Storage/events';
import { EventLoader } from './EventLoader';
import { TicketTypePicker } from './TicketTypePicker';
import { useRegisterWalkUp } from './use-register-walk-up';
import { getTicketOffer, WALK_UP_FIELDS, type WalkUpValues } from './walk-up-fields';

const FREE_ONLY_MESSAGE =
  "Only free tickets are offered, because payments aren't enabled for your organization.";

type WalkUpScreenProps = TabStackScreenProps<'WalkUp'>;

export function WalkUpScreen(props: WalkUpScreenProps): ReactElement {
  return (
    <EventLoader
      eventId={props.route.params.eventId}
      renderScreen={event => <WalkUpForm event={event} {...props} />}
    />
  );
}

function WalkUpForm({
  event,
  navigation,
  route,
}: WalkUpScreenProps & { event: LocalEvent }): ReactElement {
  const { eventId, name = '' } = route.params;
  const paymentsEnabled = useAppSelector(selectPaymentsEnabled);
  const isOnline = useAppSelector(selectIsOnline);
  const form = useForm<WalkUpValues>({ defaultValues: { name, company: '', email: '' } });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;
  const contactSearch = useContactSearch();
  const registerWalkUp = useRegisterWalkUp(eventId);
  const [contact, setContact] = useState<LocalContact | null>(null);
  const [selectedTypeId, setSelectedTypeId] = useState<string>();
  const [submitError, setSubmitError] = useState<string | null>(null);
  const { currentData: existingAttendee } = useFindAttendeeByContactQuery(
    contact ? { eventId, contactId: contact.id } : skipToken,
  );

  const { ticketTypes, hasHiddenPaidTypes } = getTicketOffer(event.ticketTypes, paymentsEnabled);
  const ticketType =
    ticketTypes.length === 1 ? ticketTypes[0] : ticketTypes.find(({ id }) => id === selectedTypeId);
  const isPaid = ticketType !== undefined && ticketType.priceCents > 0;
  const isBlockedOffline = isPaid && !isOnline;
  const errorMessage =
    isSubmitted && ticketType === undefined ? 'Choose a ticket type' : submitError;

  function linkContact(newContact: LocalContact | null): void {
    setContact(newContact);
    if (newContact) {
      const options = { shouldDirty: true, shouldValidate: isSubmitted };
      form.setValue('name', formatContactName(newContact), options);
      form.setValue('company', newContact.company ?? '', options);
      form.setValue('email', newContact.email ?? '', options);
    }
  }

  const submitForm = useSubmitForm(form, async values => {
    if (ticketType === undefined) {
      return;
    }
    setSubmitError(null);
    const fields = { ...values, ticketTypeId: ticketType.id, contactId: contact?.id ?? null };
    const outcome = await registerWalkUp(fields, ticketType.priceCents);
    if ('errorMessage' in outcome) {
      setSubmitError(outcome.errorMessage);
      return;
    }
    // A slow response must not open the payment over whatever the user has moved on to.
    if (!navigation.isFocused()) {
      return;
    }
    const { registrationId, isPaymentDue } = outcome;
    navigation.popTo('CheckIn', { eventId, walkUpId: registrationId });
    if (isPaymentDue) {
      navigation.navigate('PaymentAmount', { kind: 'registration', eventId, registrationId });
    }
  });

  if (ticketTypes.length === 0) {
    return (
      <Screen title="Walk-up" onBack={() => navigation.goBack()}>
        <ScrollBody>
          <EmptyState
            icon="ticket-outline"
            title="No walk-up tickets"
            message={
              hasHiddenPaidTypes
                ? FREE_ONLY_MESSAGE
                : "Ask your office to add this event's ticket prices."
            }
          />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      title="Walk-up"
      onBack={() => navigation.goBack()}
      footer={
        <>
          {isBlockedOffline ? <PaymentsOfflineNotice /> : <ErrorText message={errorMessage} />}
          <Button
            label={isPaid ? 'Continue to payment' : 'Register and check in'}
            isDisabled={isBlockedOffline}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollBody>
        <TicketTypePicker
          ticketTypes={ticketTypes}
          selectedId={ticketType?.id}
          onSelect={ticketTypeId => {
            setSelectedTypeId(ticketTypeId);
            setSubmitError(null);
          }}
        />
        {hasHiddenPaidTypes && (
          <WarningCard icon="information-outline" message={FREE_ONLY_MESSAGE} />
        )}
        <ContactPicker
          label="Existing contact (optional)"
          contact={contact}
          search={contactSearch}
          onChange={linkContact}
        />
        {existingAttendee && (
          <WarningCard
            message={`${existingAttendee.name} is already on this event's attendee list.`}
          />
        )}
        <FieldForm form={form} fields={WALK_UP_FIELDS} />
      </ScrollBody>
      <UnsavedChangesGuard isActive={isDirty && !isSubmitting} />
    </Screen>
  );
}
