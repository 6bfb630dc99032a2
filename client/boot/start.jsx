import 'intl-pluralrules';
import '@/config/countries';
import 'expo-router/entry';
