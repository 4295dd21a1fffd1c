export { companyMutations, updateCompany } from './application/companyMutations';
export { CompanyList } from './components/CompanyList';
export { createDayCountSchema } from './domain/companySchemas';
export { OnboardingNavigator } from './OnboardingNavigator';
export { companyScreens } from './routes';
export { default as companyStrings } from './strings.en.json';
