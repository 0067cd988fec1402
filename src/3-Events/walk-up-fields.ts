import type { TicketType } from '../Api/generated';
import { zNewWalkUp } from '../Api/generated/zod.gen';
import {
  EMAIL_FIELD,
  type FieldDescriptor,
  NAME_INPUT_PROPS,
} from '../Components/FieldForm/field-descriptor';

export interface WalkUpValues {
  name: string;
  company: string;
  email: string;
}

export const WALK_UP_FIELDS: FieldDescriptor<WalkUpValues>[] = [
  {
    name: 'name',
    label: 'Name',
    schema: zNewWalkUp.shape.name,
    requiredMessage: "Enter the attendee's name",
    inputProps: NAME_INPUT_PROPS,
  },
  {
    name: 'company',
    label: 'Company',
    schema: zNewWalkUp.shape.company,
    inputProps: NAME_INPUT_PROPS,
  },
  { ...EMAIL_FIELD, name: 'email', schema: zNewWalkUp.shape.email },
];

export type PricedTicketType = TicketType & { priceCents: number };

interface TicketOffer {
  ticketTypes: PricedTicketType[];
  /** True if a ticket type is left out only because payments are disabled. */
  hasHiddenPaidTypes: boolean;
}

/** Returns what a walk-up can buy. A ticket type whose price is unknown is never offered. */
export function getTicketOffer(allTypes: TicketType[], paymentsEnabled: boolean): TicketOffer {
  const pricedTypes = allTypes.filter((type): type is PricedTicketType => type.priceCents !== null);
  const ticketTypes = pricedTypes.filter(type => paymentsEnabled || type.priceCents === 0);
  return { ticketTypes, hasHiddenPaidTypes: ticketTypes.length < pricedTypes.length };
}
