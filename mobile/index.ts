import { createDeviceServices } from '@/device';
import { registerApp } from '@/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the origin of the server when the app is built');

void registerApp(createDeviceServices(apiUrl));
