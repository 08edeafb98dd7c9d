import 'expo-router/entry';
import { uploadInBackground } from '@/platform/background-upload';
import { installOfflineApp } from '@/platform/offline-app';
import { syncNow } from '@/sync/current-outbox';

uploadInBackground(syncNow);
installOfflineApp();
