/** With no decoder for the picture, a browser may report no error and play only the sound. */
export const lacksPicture = (_player, view) => view.nativeRef.current.videoWidth === 0;
