import { expect, test } from 'vitest';
import { permissionProblems } from '../checks/permissions.js';

const permission = (name: string, more = {}) => ({ $: { 'android:name': `android.permission.${name}`, ...more } });
const config = (infoPlist: object, permissions: object[]) => ({
  ios: { infoPlist },
  android: { manifest: { manifest: { 'uses-permission': permissions } } },
});

test('background location is found however it is asked for, and so is a permission that is merely left out', () => {
  const infoPlist = { NSLocationAlwaysUsageDescription: 'Always', UIBackgroundModes: ['fetch', 'location'] };
  expect(permissionProblems(config(infoPlist, [permission('ACCESS_BACKGROUND_LOCATION')]))).toEqual([
    'Android does not block ACCESS_BACKGROUND_LOCATION.',
    'Android does not block SYSTEM_ALERT_WINDOW.',
    'iOS declares NSLocationAlwaysUsageDescription.',
    'iOS has the background mode "location".',
  ]);
});

test('location while in use is allowed', () => {
  const blocked = ['ACCESS_BACKGROUND_LOCATION', 'SYSTEM_ALERT_WINDOW'].map((name) =>
    permission(name, { 'tools:node': 'remove' }),
  );
  const infoPlist = { NSLocationWhenInUseUsageDescription: 'At each punch', UIBackgroundModes: ['fetch'] };
  expect(permissionProblems(config(infoPlist, [permission('ACCESS_FINE_LOCATION'), ...blocked]))).toEqual([]);
});
