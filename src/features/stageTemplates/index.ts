export { stageTemplateScreens } from './routes';
export const stageTemplateMutations = [];
export { default as stageTemplateStrings } from './strings.en.json';
