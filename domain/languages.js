export const LANGUAGES = ['en', 'es', 'fr', 'de'];

export const LANGUAGE_NAMES = { en: 'English', es: 'Español', fr: 'Français', de: 'Deutsch' };
