import { Camera, type PermissionResponse } from 'expo-camera';
import { Linking, PermissionsAndroid, type Permission } from 'react-native';

import { createTaskQueue } from '@/lib/taskQueue';
import type { Permissions, PermissionStatus } from '@/services/system';

/** Android cancels a permission request that starts while another prompt is open. */
export const enqueuePrompt = createTaskQueue();

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status !== 'denied') return status;
  return canAskAgain ? 'denied' : 'blocked';
}

export const permissions: Permissions = {
  getPermission: (kind) =>
    (kind === 'camera' ? Camera.getCameraPermissionsAsync() : Camera.getMicrophonePermissionsAsync()).then(
      toPermissionStatus,
    ),
  requestPermission: (kind) =>
    enqueuePrompt(
      kind === 'camera' ? Camera.requestCameraPermissionsAsync : Camera.requestMicrophonePermissionsAsync,
    ).then(toPermissionStatus),
  openSystemSettings: () => Linking.openSettings(),
};

export async function hasAndroidPermissions(names: Permission[]): Promise<boolean> {
  return (await Promise.all(names.map((name) => PermissionsAndroid.check(name)))).every(Boolean);
}

/** Resolves to whether all of `names` are granted. Prompting needs a foreground activity. */
export async function requestAndroidPermissions(names: Permission[]): Promise<boolean> {
  if (await hasAndroidPermissions(names)) return true;
  const results = await enqueuePrompt(() => PermissionsAndroid.requestMultiple(names));
  return names.every((name) => results[name] === 'granted');
}
