import iso from 'i18n-iso-countries';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';

// Hermes has no Intl.DisplayNames, so the names of countries come with the app.
for (const names of [de, en, es, fr]) iso.registerLocale(names);
