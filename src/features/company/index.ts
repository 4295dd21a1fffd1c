export { companyMutations, updateCompany } from './application/companyMutations';
export { useCompanyPicker } from './hooks/useCompanyPicker';
export { OnboardingNavigator } from './OnboardingNavigator';
export { companyScreens } from './routes';
export { default as companyStrings } from './strings.en.json';
