import { PermissionsAndroid, Platform, type Permission, type PermissionStatus } from 'react-native';

// Import this first in a test file: some libraries read the platform when they load.
Object.defineProperties(Platform, { OS: { value: 'android' }, Version: { value: 34 } });

export const androidPermissions = {
  granted: new Set<Permission>(),
  /** Whether the user allows what the next prompts ask for. */
  isPromptAccepted: true,
};

PermissionsAndroid.check = async (name) => androidPermissions.granted.has(name);
PermissionsAndroid.requestMultiple = jest.fn(async (names: Permission[]) => {
  if (androidPermissions.isPromptAccepted) names.forEach((name) => androidPermissions.granted.add(name));
  const results = names.map((name) => [name, androidPermissions.granted.has(name) ? 'granted' : 'denied']);
  return Object.fromEntries(results) as Record<Permission, PermissionStatus>;
});
