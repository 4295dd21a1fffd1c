import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChipOption } from '../../../shared/ui';
import { formatSectionName } from '../domain/lineLabels';
import { groupBySection, type LineSection } from '../domain/sections';

// Section names are trimmed, so none equals this value.
const ALL_SECTIONS = ' all ';
const MIN_FILTERABLE_LINE_COUNT = 12;

interface SectionFilter<Line> {
  visibleSections: LineSection<Line>[];
  hasNamedSection: boolean;
  /** Null for a list that is short enough to scroll through. */
  chips: { label: string; value: string; options: ChipOption<string>[]; onChange(name: string): void } | null;
  clearFilter(): void;
}

export function useSectionFilter<Line extends { section: string }>(
  lines: readonly Line[],
): SectionFilter<Line> {
  const { t } = useTranslation(['lineItems', 'common']);
  const [selectedName, setSelectedName] = useState(ALL_SECTIONS);
  const sections = useMemo(() => groupBySection(lines), [lines]);
  const isFilterable = sections.length > 1 && lines.length >= MIN_FILTERABLE_LINE_COUNT;
  const selectedSection = isFilterable ? sections.find(({ name }) => name === selectedName) : undefined;
  const chips = {
    label: t('section.filter'),
    value: selectedSection?.name ?? ALL_SECTIONS,
    options: [
      { value: ALL_SECTIONS, label: t('common:states.all'), count: lines.length },
      ...sections.map(section => ({
        value: section.name,
        label: formatSectionName(section.name),
        count: section.lines.length,
      })),
    ],
    onChange: setSelectedName,
  };
  return {
    visibleSections: selectedSection ? [selectedSection] : sections,
    hasNamedSection: sections.some(({ name }) => name !== ''),
    chips: isFilterable ? chips : null,
    clearFilter: () => setSelectedName(ALL_SECTIONS),
  };
}
