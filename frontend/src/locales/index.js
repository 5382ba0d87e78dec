import './pluralRules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { areas } from './areas';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  // React prints text as text. Variables are never read as templates either.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

for (const area of areas) {
  for (const [locale, strings] of Object.entries(area))
    i18next.addResourceBundle(locale, 'translation', strings, true);
}

export default i18next;
