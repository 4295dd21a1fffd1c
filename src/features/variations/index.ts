export { variationMutations } from './application/variationMutations';
export { formatPriceChange } from './domain/variationLabels';
export { variationScreens } from './routes';
export { default as variationStrings } from './strings.en.json';
