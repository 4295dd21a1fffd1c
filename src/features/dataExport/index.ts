export { dataExportScreens } from './routes';
export { default as dataExportStrings } from './strings.en.json';
