export interface BadgeCameraProps {
  onRead(text: string): void;
  /** There is no camera, or no permission to use it. */
  onFailure(): void;
}
