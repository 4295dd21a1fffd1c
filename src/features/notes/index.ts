export { noteMutations } from './application/noteMutations';
export { NoteActions } from './components/NoteActions';
export { NoteListLayout } from './components/NoteListLayout';
export { NotePhotoButton } from './components/NotePhotoButton';
export { SharedNote } from './components/SharedNote';
export { noteScreens } from './routes';
export { default as noteStrings } from './strings.en.json';
