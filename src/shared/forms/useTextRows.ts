import { useState } from 'react';
import { moveItem } from '../domain/ordering';
import { generateId } from '../lib/generateId';

// The server's limit for a checklist.
const MAX_ROW_COUNT = 100;

export interface TextRow {
  id: string;
  text: string;
  shouldFocus?: boolean;
}

interface TextRowsEditor {
  rows: TextRow[];
  canInsertRow: boolean;
  /** Returns the row's index in `texts`, or -1 for a blank row. */
  getValueIndex(row: TextRow): number;
  insertRow(index: number): void;
  setRowText(row: TextRow, text: string): void;
  moveRow(fromIndex: number, toIndex: number): void;
  removeRow(row: TextRow): void;
}

function createRows(texts: string[]): TextRow[] {
  return (texts.length > 0 ? texts : ['']).map(text => ({ id: generateId(), text }));
}

function hasText(row: TextRow): boolean {
  return row.text.trim() !== '';
}

function listTexts(rows: TextRow[]): string[] {
  return rows.filter(hasText).map(row => row.text);
}

/** Edits `texts` as rows with stable ids. Blank rows exist only here and never reach `onChange`. */
export function useTextRows(texts: string[], onChange: (texts: string[]) => void): TextRowsEditor {
  const [rows, setRows] = useState(() => createRows(texts));
  const textsJson = JSON.stringify(texts);
  const [previousTextsJson, setPreviousTextsJson] = useState(textsJson);

  // A form reset, such as a restored draft, replaces `texts` from outside.
  if (textsJson !== previousTextsJson) {
    setPreviousTextsJson(textsJson);
    if (textsJson !== JSON.stringify(listTexts(rows))) {
      setRows(createRows(texts));
    }
  }

  function updateRows(newRows: TextRow[]): void {
    setRows(newRows);
    onChange(listTexts(newRows));
  }

  return {
    rows,
    canInsertRow: rows.length < MAX_ROW_COUNT,
    getValueIndex: row => rows.filter(hasText).indexOf(row),
    insertRow: index =>
      setRows([
        ...rows.slice(0, index),
        { id: generateId(), text: '', shouldFocus: true },
        ...rows.slice(index),
      ]),
    setRowText: ({ id }, text) => updateRows(rows.map(row => (row.id === id ? { ...row, text } : row))),
    moveRow: (fromIndex, toIndex) => updateRows(moveItem(rows, fromIndex, toIndex)),
    removeRow: ({ id }) => updateRows(rows.filter(row => row.id !== id)),
  };
}
