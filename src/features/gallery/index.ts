export { galleryScreens } from './routes';
export { default as galleryStrings } from './strings.en.json';
