import i18next from 'i18next';

/** Journeys and screenshot runs fail on a console error. */
export function reportMissingTranslations(): void {
  i18next.options.saveMissing = true;
  i18next.on('missingKey', (_languages, namespace, key) => {
    console.error(`missing translation: namespace=${namespace}, key=${key}`);
  });
}
