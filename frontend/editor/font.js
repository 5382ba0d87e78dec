import latin from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import vietnamese from '@fontsource/inter/files/inter-vietnamese-400-normal.woff2';

/** The page cannot reach the app's fonts, so it carries the two subsets that most posts need. */
export function addInter() {
  document.fonts.add(new FontFace('Inter', latin));
  document.fonts.add(new FontFace('InterVietnamese', vietnamese));
}
