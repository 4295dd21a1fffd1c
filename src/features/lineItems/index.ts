export { KindField, SectionField, UnitChips } from './components/LineFields';
export { LineItemList } from './components/LineItemList';
export { ReadOnlyLineList } from './components/ReadOnlyLineList';
export { TotalBanner } from './components/TotalBanner';
export { calculateLineTotal, calculateSubtotal, exceedsMaxAmount } from './domain/lineAmounts';
export { isAllowance, LINE_KINDS, type LineItem, type LineKind } from './domain/lineItems';
export {
  describeLines,
  formatKind,
  formatListPrice,
  formatRate,
  formatSectionName,
  formatSignedMoney,
} from './domain/lineLabels';
export { createLineFieldsSchema } from './domain/lineSchemas';
export { usePriceListSearch } from './hooks/usePriceListSearch';
export { useSectionFilter } from './hooks/useSectionFilter';
export { default as lineItemStrings } from './strings.en.json';
