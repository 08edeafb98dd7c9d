import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { BadgeCameraProps } from './camera-ports';

const LOOK_EVERY_MS = 150;

function readCode(video: HTMLVideoElement, canvas: HTMLCanvasElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const drawing = Object.assign(canvas, { width, height }).getContext('2d', { willReadFrequently: true });
  if (!drawing || width === 0) return undefined;
  drawing.drawImage(video, 0, 0);
  return jsQR(drawing.getImageData(0, 0, width, height).data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

/** expo-camera's web scanner fetches its decoder from a CDN, which would fail offline. This one is in the bundle. */
export function BadgeCamera({ onRead, onFailure }: BadgeCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    const canvas = document.createElement('canvas');
    // Inside a promise, since plain HTTP has no `mediaDevices`.
    const opening = Promise.resolve().then(() =>
      navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user', width: 640 } }),
    );
    opening.then(
      (stream) => video.current && Object.assign(video.current, { srcObject: stream }),
      () => fail(),
    );
    const timer = setInterval(() => {
      const text = video.current && readCode(video.current, canvas);
      if (text) read(text);
    }, LOOK_EVERY_MS);
    return () => {
      clearInterval(timer);
      opening.then(
        (stream) => stream.getTracks().map((track) => track.stop()),
        () => {},
      );
    };
  }, []);
  const mirrored = { width: '100%', height: '100%', objectFit: 'cover', transform: 'scaleX(-1)' } as const;
  return <video ref={video} autoPlay muted playsInline style={mirrored} />;
}
