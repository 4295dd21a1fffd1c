export { colourMutations } from './application/selectionMutations';
export { HousePreview } from './components/HousePreview';
export type { SelectionSummary } from './domain/summarizeSelections';
export { useHouseColors, useSelectionSummary } from './hooks/selectionHooks';
export { useOverdueSelections } from './hooks/useOverdueSelections';
export { colourScreens } from './routes';
export { ColoursScreen } from './screens/ColoursScreen';
export { default as colourStrings } from './strings.en.json';
