import Papa from 'papaparse';
import { UserError } from '../errors.js';
import { cleanCell, isContactDetail } from './cellValues.js';
import { recognizeColumns } from './columns.js';
import { recognizeHeading } from './headings.js';
import { forEachInSlices, yieldToEventLoop } from '../slices.js';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 100000;
const LAYOUT_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 2000;
const MAX_HEADING_LENGTH = 60;
const SAMPLE_COUNT = 20;

// A row of dashes or other rules only divides a sheet.
const isBlankCell = cell => /^[\s*=_`~-]*$/.test(cell);

const countHeadings = cells =>
  cells.some(isContactDetail)
    ? 0
    : cells.filter(
        cell =>
          cell &&
          cell.length <= MAX_HEADING_LENGTH &&
          !/\d{4}/.test(cell) &&
          recognizeHeading(cell),
      ).length;

/** Finds a header in unknown words: the row that has text above the first phone or email. */
const findUnrecognizedHeader = rows => {
  const dataIndex = rows.findIndex(cells => cells.some(isContactDetail));
  if (dataIndex < 0) {
    return rows.findIndex(countHeadings);
  }
  const detailIndex = rows[dataIndex].findIndex(isContactDetail);
  return rows
    .slice(0, dataIndex)
    .findIndex(
      cells =>
        /^\D+\d?$/.test(cells[detailIndex] ?? '') &&
        !cells.some(cell => cell.includes('@')) &&
        cells.filter(Boolean).length > 1,
    );
};

const measureLayout = (text, delimiter) => {
  const rows = Papa.parse(text, {
    delimiter,
    newline: '\n',
    preview: LAYOUT_ROW_COUNT,
  }).data.map(cells => cells.map(cleanCell));
  const headingCounts = rows.map(countHeadings);
  const headingCount = Math.max(...headingCounts);
  // A title such as "Customers" also matches one heading.
  const hasKnownHeader = headingCount > 1;
  return {
    delimiter,
    headingCount: hasKnownHeader ? headingCount : 0,
    detailCount: rows.flat().filter(isContactDetail).length,
    headerIndex: hasKnownHeader
      ? headingCounts.indexOf(headingCount)
      : findUnrecognizedHeader(rows),
  };
};

/** Papa Parse guesses the delimiter from row widths, which title rows mislead. */
const detectLayout = text =>
  DELIMITERS.map(delimiter =>
    measureLayout(text.slice(0, CHUNK_LENGTH), delimiter),
  ).sort(
    (first, second) =>
      second.headingCount - first.headingCount ||
      second.detailCount - first.detailCount,
  )[0];

/** Rejects on an unbalanced quote, since it would absorb the following rows into one cell. */
const parseRows = (text, delimiter) =>
  new Promise((resolve, reject) => {
    const rows = [];
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: ({ data, errors }, parser) => {
        parser.pause();
        // An error past the last row belongs to a row that the next chunk completes.
        const error = errors.find(({ row }) => row < data.length);
        if (error) {
          reject(
            new UserError(
              `Row ${rows.length + error.row + 1} has a quotation mark (") out of place, so the rows after it can't be told apart. Remove it and try again.`,
            ),
          );
          return;
        }
        data.forEach(cells => rows.push(cells));
        yieldToEventLoop().then(() => parser.resume());
      },
      complete: () => resolve(rows),
    });
  });

/**
 * Returns the `columns` that hold any value, the non-empty `rows` as `{row, cells}` with
 * spreadsheet row numbers, and the `header` as `{row, cellCount}`, or null if there is none.
 */
export const readCsv = async (text, onProgress) => {
  const { delimiter, headerIndex } = detectLayout(text);
  const parsedRows = await parseRows(text, delimiter);
  const headings = parsedRows[headerIndex]?.map(cleanCell);
  const rows = [];
  const samplesByColumn = [];

  const addRow = (rawCells, index) => {
    const cells = rawCells.map(cleanCell);
    const isTitleOrHeader =
      index <= headerIndex && !cells.some(isContactDetail);
    if (isTitleOrHeader || cells.every(isBlankCell)) {
      return;
    }
    rows.push({ row: index + 1, cells });
    cells.forEach((cell, columnIndex) => {
      samplesByColumn[columnIndex] ??= [];
      if (cell && samplesByColumn[columnIndex].length < SAMPLE_COUNT) {
        samplesByColumn[columnIndex].push(cell);
      }
    });
  };
  await forEachInSlices(parsedRows, addRow, onProgress);
  if (
    samplesByColumn.filter(samples => samples.length > 0).length >
    MAX_COLUMN_COUNT
  ) {
    throw new UserError(
      `This file has more than ${MAX_COLUMN_COUNT} columns. Put each contact on its own row.`,
    );
  }

  return {
    rows,
    header: headings
      ? { row: headerIndex + 1, cellCount: headings.length }
      : null,
    columns: recognizeColumns(
      samplesByColumn.map((_, index) => headings?.[index] ?? ''),
      samplesByColumn,
    ).filter(({ sample }) => sample),
  };
};
