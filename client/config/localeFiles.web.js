import { importPart } from '@/platform/importPart';

// Each language is a download of its own.
const languages = require.context('./languages', false, /\.js$/, 'lazy');

export const localeFiles = [];

export const fetchLocaleFiles = async (language) => (await importPart(() => languages(`./${language}.js`))).files;
