import { LOCALES } from '@chalkbridge/rules/vocabulary';
import { createSlice } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { deviceStorage } from '../channels/deviceStorage';
import i18n from '../locales';
import { watch } from './watch';

const slice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: { preferencesChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const preferences = slice.reducer;
export const { preferencesChanged } = slice.actions;

export async function loadPreferences() {
  const spoken = getLocales().find(({ languageCode }) => LOCALES.includes(languageCode));
  return {
    theme: 'system',
    locale: spoken?.languageCode ?? 'en',
    ...(await deviceStorage.read(slice.name)),
  };
}

export const keepPreferences = (store) =>
  watch(
    store,
    (state) => state.preferences,
    (chosen) => {
      i18n.changeLanguage(chosen.locale);
      deviceStorage.write(slice.name, chosen).catch(console.error);
    },
  );
