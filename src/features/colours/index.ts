import type { HouseColors } from '../../shared/ui';
export { colourScreens } from './routes';
export const colourMutations = [];
export { default as colourStrings } from './strings.en.json';
export const ColoursScreen = (): null => null;
export const useHouseColors = (_jobId: string): Partial<HouseColors> => ({});
