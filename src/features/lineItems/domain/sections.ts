// Each edit keeps sections contiguous, and keeps the identity of unchanged lines for their memoized rows.
import { sortBy } from '../../../shared/lib/collections';
import type { LineItem } from './lineItems';

export interface LineSection<Line> {
  /** Empty for the lines that have no section. */
  name: string;
  lines: Line[];
}

/** Sections are in order of first appearance. */
export function groupBySection<Line extends { section: string }>(
  lines: readonly Line[],
): LineSection<Line>[] {
  const sectionsByName = new Map<string, LineSection<Line>>();
  for (const line of lines) {
    const section = sectionsByName.get(line.section) ?? { name: line.section, lines: [] };
    section.lines.push(line);
    sectionsByName.set(section.name, section);
  }
  return [...sectionsByName.values()];
}

export function listSectionNames(lines: readonly { section: string }[]): string[] {
  return [...new Set(lines.map(line => line.section))];
}

export function orderSections(lines: readonly LineItem[], orderedNames: readonly string[]): LineItem[] {
  return sortBy(lines, line => orderedNames.indexOf(line.section));
}

/** Headings are shown in capitals, so names that differ only in case are one section. */
function resolveSectionName(lines: readonly LineItem[], name: string): string {
  return listSectionNames(lines).find(section => section.toLowerCase() === name.toLowerCase()) ?? name;
}

/** Adds, replaces or moves `line`. `index` is within its section, and defaults to the end. */
export function upsertLine(lines: readonly LineItem[], line: LineItem, index = lines.length): LineItem[] {
  const otherLines = lines.filter(({ id }) => id !== line.id);
  const section = resolveSectionName(otherLines, line.section);
  const sectionLines = otherLines.filter(other => other.section === section);
  sectionLines.splice(index, 0, { ...line, section });
  const orderedNames = [...listSectionNames(lines), section];
  return orderSections([...removeSection(otherLines, section), ...sectionLines], orderedNames);
}

/** Renaming to the name of another section merges the two. */
export function renameSection(lines: readonly LineItem[], oldName: string, newName: string): LineItem[] {
  const section = resolveSectionName(removeSection(lines, oldName), newName);
  const renamedLines = lines.map(line => (line.section === oldName ? { ...line, section } : line));
  return orderSections(renamedLines, listSectionNames(renamedLines));
}

export function removeSection(lines: readonly LineItem[], name: string): LineItem[] {
  return lines.filter(line => line.section !== name);
}
