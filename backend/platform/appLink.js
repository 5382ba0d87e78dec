/** The address of a screen, which a phone opens in the app and anything else in the web app. */
export const appLink = ({ publicUrl }, path) => `${publicUrl}/app/${path}`;
