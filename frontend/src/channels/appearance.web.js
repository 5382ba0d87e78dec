/** Makes what the browser draws and reads aloud follow the app's theme and language. */
export function applyAppearance({ name, colors, locale }) {
  const page = document.documentElement;
  page.lang = locale;
  page.style.colorScheme = name;
  page.style.backgroundColor = colors.background;
  page.style.setProperty('--hover-ground', colors.chip);
  page.style.setProperty('--hover-ring', colors.hoverRing);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.card);
}
