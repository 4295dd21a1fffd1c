import '../../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { createBrowserServices } from './createBrowserServices';
import { followFontScale } from './followFontScale';
import { ignoreClicksAfterDrags } from './ignoreClicksAfterDrags';
import { reportMissingTranslations } from './reportMissingTranslations';

followFontScale();
ignoreClicksAfterDrags();
reportMissingTranslations();

// The end-to-end tests set this key to the address of their own server.
const apiUrl = localStorage.getItem('apiUrl') ?? 'http://127.0.0.1:8000';

createRoot(document.getElementById('root')!).render(<App services={createBrowserServices(apiUrl)} />);
