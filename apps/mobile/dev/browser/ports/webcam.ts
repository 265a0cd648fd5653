export async function hasWebcam(): Promise<boolean> {
  return (await navigator.mediaDevices.enumerateDevices()).some(({ kind }) => kind === 'videoinput');
}

/** Asks for the largest frame that the webcam has, uncropped. */
export function openWebcam(): Promise<MediaStream> {
  const video = { facingMode: 'environment', resizeMode: 'none', width: { ideal: 4096 } };
  return navigator.mediaDevices.getUserMedia({ video });
}

export function closeWebcam(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
