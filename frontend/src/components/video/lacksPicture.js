/** With no decoder for the picture, Android reports no error and plays only the sound. */
export const lacksPicture = ({ availableVideoTracks: tracks }) =>
  tracks.length > 0 && tracks.every(({ isSupported }) => isSupported === false);
