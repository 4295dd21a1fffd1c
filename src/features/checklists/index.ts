export { checklistMutations, describeItemUpdate } from './application/checklistMutations';
export { ChecklistSection } from './components/ChecklistSection';
export { default as checklistStrings } from './strings.en.json';
