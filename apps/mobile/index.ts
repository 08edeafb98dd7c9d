import 'expo-router/entry';
import '@/platform/worker-routes';
import { uploadInBackground } from '@/platform/background-upload';
import { installOfflineApp } from '@/platform/offline-app';
import { syncNow } from '@/sync/current-outbox';

uploadInBackground(syncNow);
installOfflineApp();
