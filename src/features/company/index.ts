export { companyScreens } from './routes';
export const companyMutations = [];
export { default as companyStrings } from './strings.en.json';
export const OnboardingNavigator = (): null => null;
