const COUNTED_NOUNS = 'records|rows|contacts|members|invoices|events|attendees|registrations';
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z.]*';
const GENERATED = '(report )?(generated|exported|printed)';

const FOOTER_LABELS = [
  'count\\W*average\\W*totals',
  '(grand |sub-?)?totals?',
  `total (${COUNTED_NOUNS}|count|amount|due)`,
  `[\\d,]+ (total|(total )?(${COUNTED_NOUNS}))`,
  'page \\d+( of \\d+)?',
];
const FOOTER_LABEL_PATTERN = new RegExp(`^(${FOOTER_LABELS.join('|')})(: ?[$\\d,.]*)?$`, 'i');
const FOOTER_PHRASE_PATTERN = new RegExp(`^((sub-?)?totals? for|${GENERATED} (on|at|by))\\b`, 'i');
const GENERATION_DATE_PATTERN = new RegExp(
  `^${GENERATED}( on| at)?:? (\\w+day,? )?(\\d+[-/:.]\\w|\\d+ ${MONTH}|${MONTH} \\d)`,
  'i',
);
const NUMBER_PATTERN = /^[\s$-]*([\d.(][\d\s$.,()%]*)?$/;
const PHONE_PATTERN = /^1?[ .(]*\d{3}[ .)]*\d{3}[ .]?\d{4}$/;

/** The fields, of any record type, in which "Total" can be a name. */
const NAME_FIELDS = ['name', 'firstName', 'lastName', 'company'];

/** A cell that is not blank. `field` is undefined in an ignored column. */
interface Cell {
  text: string;
  field: string | undefined;
}

/** A footer's first text is a label such as "Grand total" or "Generated 1/5/2027". */
export function isFooter(cells: Cell[], isLastRow: boolean): boolean {
  const [label, ...otherTexts] = cells.filter(cell => !isNumber(cell));
  if (label === undefined) {
    return false;
  }
  const followsMappedCell = cells.slice(0, cells.indexOf(label)).some(isMapped);
  // The date can be in the next cell, and an unquoted comma in it adds further cells.
  if (GENERATION_DATE_PATTERN.test(`${label.text} ${otherTexts[0]?.text ?? ''}`)) {
    return !followsMappedCell;
  }
  if (otherTexts.some(isMapped)) {
    return false;
  }
  // In an ignored column after a record's numbers, such a phrase is a remark on that record.
  if (FOOTER_PHRASE_PATTERN.test(label.text)) {
    return isMapped(label) || !followsMappedCell;
  }
  // A member named Total follows an id, or has no number and is in the middle of the list.
  if (label.text.toLowerCase() === 'total' && NAME_FIELDS.includes(label.field ?? '')) {
    return !followsMappedCell && (isLastRow || cells.some(isNumber));
  }
  return FOOTER_LABEL_PATTERN.test(label.text);
}

function isMapped({ field }: Cell): boolean {
  return field !== undefined;
}

function isNumber({ text }: Cell): boolean {
  return NUMBER_PATTERN.test(text) && !PHONE_PATTERN.test(text);
}
