import latin from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import vietnamese from '@fontsource/inter/files/inter-vietnamese-400-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';

/** The page cannot reach the app's fonts, so it carries the two subsets that most posts need. */
export function addInter() {
  for (const [subset, bytes] of Object.entries({ vietnamese, latin }))
    document.fonts.add(new FontFace('Inter', bytes, { unicodeRange: ranges[subset] }));
}
