import escapeHtml from 'escape-html';
import { strToU8, zipSync } from 'fflate';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Returns an xlsx file. A cell is a string, a number or `{ error }`; a sheet may be a sparse array. */
export function buildWorkbook(...sheets) {
  const sheetTags = sheets.map(
    (_, index) => `<sheet name="Sheet${index + 1}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const relationshipTags = sheets.map(
    (_, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const entries = [
    [
      'xl/workbook.xml',
      `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationshipTags.join('')}</Relationships>`],
    ...sheets.map((rows, index) => [`xl/worksheets/sheet${index}.xml`, renderWorksheet(rows)]),
  ];
  return zipSync(Object.fromEntries(entries.map(([name, xml]) => [name, strToU8(xml)])));
}

function renderWorksheet(rows) {
  const rowTags = rows.map((cells, rowIndex) => {
    const cellTags = cells.map((cell, index) =>
      renderCell(cell, `${'ABCDEFGH'[index]}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellTags.join('')}</row>`;
  });
  return `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowTags.join('')}</sheetData></worksheet>`;
}

function renderCell(cell, reference) {
  if (typeof cell === 'string') {
    return `<c r="${reference}" t="inlineStr"><is><t>${escapeHtml(cell)}</t></is></c>`;
  }
  return typeof cell === 'number'
    ? `<c r="${reference}"><v>${cell}</v></c>`
    : `<c r="${reference}" t="e"><v>${cell.error}</v></c>`;
}
