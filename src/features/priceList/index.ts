export { priceListMutations } from './application/priceListMutations';
export { priceListScreens } from './routes';
export { default as priceListStrings } from './strings.en.json';
