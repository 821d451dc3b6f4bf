import { isDesktopWindow, showPhoneFrame } from './panel';
import { startApp } from './startApp';

if (isDesktopWindow()) showPhoneFrame();
else void startApp().then((controls) => (window.yamabiko = controls));
