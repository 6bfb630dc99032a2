import 'intl-pluralrules';
import 'expo-router/entry';
