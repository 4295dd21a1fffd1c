export { houseTemplateMutations } from './application/houseTemplateMutations';
export { SaveAsTemplateSheet } from './components/SaveAsTemplateSheet';
export { TemplatePickerSheet } from './components/TemplatePickerSheet';
export { TemplateShortcuts } from './components/TemplateShortcuts';
export { houseTemplateScreens } from './routes';
export { default as houseTemplateStrings } from './strings.en.json';
