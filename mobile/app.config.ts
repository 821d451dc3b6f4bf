// Expo compiles only this file; the hook lets it import other TypeScript files.
import 'tsx/cjs';

import { createAppConfig } from './config/createAppConfig';

export default createAppConfig({
  name: 'Yamabiko',
  applicationId: process.env.APPLICATION_ID ?? 'app.yamabiko',
  mobileDirectory: '.',
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
});
