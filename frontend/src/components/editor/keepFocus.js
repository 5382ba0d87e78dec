/** In a browser a pressed button would take the focus from the text, and the keyboard would close. */
export const keepFocus = (event) => event.preventDefault();
