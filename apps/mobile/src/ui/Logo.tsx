import { Image } from 'react-native';

export function Logo({ size = 32 }: { size?: number }) {
  return (
    <Image
      aria-hidden
      source={require('../../public/icon-192.png')}
      style={{ width: size, height: size, borderRadius: size / 5 }}
    />
  );
}
