export { stageTemplateMutations } from './application/templateMutations';
export { stageTemplateScreens } from './routes';
export { default as stageTemplateStrings } from './strings.en.json';
