// Loaded with the first push. In the bundle only a static import finds a CommonJS library's named exports.
export { Expo } from 'expo-server-sdk';
export { Agent } from 'undici';
