import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import type { BadgeCameraProps } from './camera-ports';

/** Reads QR codes with the front camera. No picture is kept. */
export function BadgeCamera({ onRead, onFailure }: BadgeCameraProps) {
  const [allowed, setAllowed] = useState(false);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : fail()),
      () => fail(),
    );
  }, []);
  if (!allowed) return null;
  return (
    <CameraView
      facing="front"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onFailure}
      style={{ flex: 1 }}
    />
  );
}
