// The lists' lengths are coprime, so consecutive indexes give distinct combinations.

export const FIRST_NAMES = splitList(`
  Aaliyah, Andre, Beth, Carlos, Chloe, Darnell, Diane, Elena, Emeka, Farah, Frank, Grace, Hannah,
  Hector, Imani, Jack, Janet, Kenji, Laura, Luis, Maya, Mei, Nadia, Noah, Olivia, Omar, Paul,
  Rachel, Raj, Renée, Sam, Sofia, Terrence, Tina, Victor, Wendy, Zoe`);

export const LAST_NAMES = splitList(`
  Nguyen, Abbott, Kowalski, Hayes, Castillo, Okafor, Brennan, Singh, Delgado, Whitfield, Fischer,
  Morales, Goldberg, Tanaka, Ellis, Rahman, Jensen, Vargas, Iverson, Park, Lindgren, Baptiste,
  Sullivan, Chen, McAllister, Dawson, Quinn, Hoffman, Yoder, Alvarez, Novak, Foster, Underwood,
  Kim, Greene, Romano, Zimmerman, Carter, Thompson, Mueller, Pruitt`);

export const BUSINESS_NAMES = splitList(`
  Blue Heron, Cedar Ridge, Copper Kettle, Cornerstone, Eastgate, Fox Run, Harbor Light, Heartland,
  Ironwood, Juniper, Lakeside, Maple Street, Millrace, Northstar, Old Town, Prairie, Redbud,
  Summit, Two Rivers`);

export const BUSINESS_TYPES = splitList(`
  Dental, Realty, Brewing, Insurance, Auto Repair, Credit Union, Florist, Law Group, Printing,
  Fitness, Veterinary Clinic, Construction, Catering, Accounting, Hardware, Coffee, Landscaping`);

export const STREET_NAMES = splitList(
  'Main St, River Rd, Oak Ave, Market St, Mill Ln, Depot St, Park Blvd',
);

/** Returns the item at `index`, wrapping around the end of `items`. */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items is empty');
  }
  return item;
}

function splitList(text: string): string[] {
  return text.trim().split(/,\s+/);
}
