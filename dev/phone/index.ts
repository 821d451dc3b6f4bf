import Constants from 'expo-constants';

import { createDeviceServices } from '@/device';
import { registerApp } from '@/registerApp';

import { createFakePlansServices } from '../fakes/plans';

// The dev server runs on the computer that serves this bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;

const deviceServices = createDeviceServices(apiUrl);

void registerApp({ ...deviceServices, ...createFakePlansServices(deviceServices) });
