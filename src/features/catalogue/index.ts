import { categoryMutations } from './application/categoryMutations';
import { optionMutations } from './application/optionMutations';

export const catalogueMutations = [...categoryMutations, ...optionMutations];
export { OptionCard } from './components/OptionCard';
export { OptionGrid } from './components/OptionGrid';
export { Swatch } from './components/Swatch';
export { sortOptions } from './domain/sortOptions';
export { useUpgradeFormatter } from './hooks/useUpgradeFormatter';
export { catalogueScreens } from './routes';
export { default as catalogueStrings } from './strings.en.json';
