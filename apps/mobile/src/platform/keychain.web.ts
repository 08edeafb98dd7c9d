// A browser has no safer place that a script can read.
export { keyValue as keychain } from './key-value';
