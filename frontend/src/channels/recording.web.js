export async function readRecording(uri) {
  const blob = await (await fetch(uri)).blob();
  return { uri, blob, mimeType: blob.type.split(';')[0], sizeBytes: blob.size };
}

/** expo-audio reports all three causes as a denial. A page cannot open the browser's settings. */
export async function whyNoMicrophone() {
  if (!isSecureContext) return { code: 'microphone_needs_https' };
  const devices = await navigator.mediaDevices.enumerateDevices();
  const hasOne = devices.some(({ kind }) => kind === 'audioinput');
  return { code: hasOne ? 'microphone_blocked' : 'microphone_unavailable' };
}
