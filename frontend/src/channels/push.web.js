/** Web push goes through the browser maker's service, so the web app hears only the live link. */
export const pushChannel = {
  register: async () => null,
  onReceive: () => () => {},
};
