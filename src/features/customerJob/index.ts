export { JobSwitcher } from './components/JobSwitcher';
export { CustomerJobProvider, useCustomerJob } from './hooks/useCustomerJob';
export { default as customerJobStrings } from './strings.en.json';
