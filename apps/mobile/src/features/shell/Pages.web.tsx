// A browser keeps its own history, so the pages that were left need not stay mounted and polling.
export { Slot as Pages } from 'expo-router';
