import type { LicenseGroup } from '@/lib/licenses';
import { AboutScreen } from '@/screens/AboutScreen';
import { LicenseScreen } from '@/screens/LicenseScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';

import type { ScreenMap } from './screenMap';

export type AboutRouteParams = {
  About: undefined;
  Licenses: undefined;
  License: { group: LicenseGroup; index: number };
};

export const aboutScreens: ScreenMap<AboutRouteParams> = {
  About: AboutScreen,
  Licenses: LicensesScreen,
  License: LicenseScreen,
};
