// Expo compiles only this file; the hook lets it import other TypeScript files.
import 'tsx/cjs';

import { createAppConfig } from '../../mobile/config/createAppConfig';

export default createAppConfig({
  name: 'Yamabiko Dev',
  applicationId: `${process.env.APPLICATION_ID ?? 'app.yamabiko'}.dev`,
  mobileDirectory: '../../mobile',
});
