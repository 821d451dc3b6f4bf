// Each mock has the shape of the library's exports that device/camera uses.
jest.mock('react-native-video-trim', () => ({
  cleanFiles: jest.fn(async () => 0),
  getFrameAt: jest.fn(),
  isValidFile: jest.fn(),
  mixAudio: jest.fn(),
}));

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));
