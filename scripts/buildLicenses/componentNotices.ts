import type { LicenseNotice } from '@/lib/licenses';

import { formatStandardLicense, readInstalledFile, splitParagraphs } from './licenseText';

interface Component {
  name: string;
  spdxId: string;
  url: string;
  /** Goes into SPDX's text of the licence. Apache-2.0 needs none. */
  copyright?: string;
  /** Relative to `node_modules`. Replaces SPDX's text. */
  licensePath?: string;
}

/** The version that react-native-video-trim links, in its `min` package, which has no GPL code. */
export const FFMPEG_KIT_VERSION = '6.0.6';
const FFMPEG_KIT_URL = `https://github.com/maitrungduc1410/ffmpeg-kit/tree/android-${FFMPEG_KIT_VERSION}`;

const FFMPEG_NOTICE = `This app uses FFmpeg 6.0 and FFmpegKit ${FFMPEG_KIT_VERSION} as shared libraries, under the GNU Lesser General Public License, version 3 or later.

Copyright (c) 2000-2023 the FFmpeg developers
Copyright (c) 2018-2022 Taner Sener
Copyright (c) 2023 ARTHENICA LTD

The source of FFmpeg is at https://github.com/arthenica/FFmpeg/tree/n6.0. The source of FFmpegKit, with the scripts that patch and build FFmpeg, is at ${FFMPEG_KIT_URL}.

This software is based in part on the work of the Independent JPEG Group.`;

const META_MIT_LICENSE = { spdxId: 'MIT', licensePath: 'react-native/LICENSE' };

function listApacheComponents(urlsByName: Record<string, string>): Component[] {
  return Object.entries(urlsByName).map(([name, url]) => ({ name, spdxId: 'Apache-2.0', url }));
}

/**
 * The fonts, and the native code that the packages vendor or that their podspecs and Gradle files declare. Code whose
 * licence asks for no notice in a binary (Boost, fmt, miniaudio) is left out.
 */
const COMPONENTS: Component[] = [
  {
    name: 'Mona Sans',
    spdxId: 'OFL-1.1',
    url: 'https://github.com/github/mona-sans',
    licensePath: '@expo-google-fonts/mona-sans/LICENSE_FONT',
  },
  {
    name: 'Ionicons',
    spdxId: 'MIT',
    url: 'https://github.com/ionic-team/ionicons',
    copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
  },

  // modules/opus-codec
  {
    name: 'libopus',
    spdxId: 'BSD-3-Clause',
    url: 'https://opus-codec.org',
    copyright:
      'Copyright 2001-2023 Xiph.Org, Skype Limited, Octasic, Jean-Marc Valin, Timothy B. Terriberry, CSIRO, Gregory Maxwell, Mark Borgerding, Erik de Castro Lopo, Mozilla, Amazon',
  },

  // react-native-video-trim
  { name: 'FFmpeg', spdxId: 'LGPL-3.0-or-later', url: FFMPEG_KIT_URL, copyright: FFMPEG_NOTICE },
  {
    name: 'Smart Exception',
    spdxId: 'BSD-3-Clause',
    url: 'https://github.com/tanersener/smart-exception',
    copyright: 'Copyright (c) 2019-2020, Taner Sener',
  },
  ...listApacheComponents({ cpu_features: 'https://github.com/google/cpu_features' }),

  // react-native
  { name: 'Hermes', url: 'https://github.com/facebook/hermes', ...META_MIT_LICENSE },
  { name: 'Fresco', url: 'https://github.com/facebook/fresco', ...META_MIT_LICENSE },
  {
    name: 'glog',
    spdxId: 'BSD-3-Clause',
    url: 'https://github.com/google/glog',
    copyright: 'Copyright (c) Google Inc.',
  },
  {
    name: 'double-conversion',
    spdxId: 'BSD-3-Clause',
    url: 'https://github.com/google/double-conversion',
    copyright: 'Copyright 2006-2012 the V8 project authors',
  },
  {
    name: 'SocketRocket',
    spdxId: 'BSD-3-Clause',
    url: 'https://github.com/facebookincubator/SocketRocket',
    copyright: 'Copyright (c) 2016-present, Facebook, Inc.',
  },
  ...listApacheComponents({
    AndroidX: 'https://github.com/androidx/androidx',
    fbjni: 'https://github.com/facebookincubator/fbjni',
    Folly: 'https://github.com/facebook/folly',
    Kotlin: 'https://github.com/JetBrains/kotlin',
    OkHttp: 'https://github.com/square/okhttp',
    Okio: 'https://github.com/square/okio',
    SoLoader: 'https://github.com/facebook/SoLoader',
  }),

  // react-native-audio-api
  {
    name: 'PFFFT',
    spdxId: 'NCL',
    url: 'https://bitbucket.org/jpommier/pffft',
    copyright: 'Copyright (c) 2013 Julien Pommier',
  },
  {
    name: 'r8brain-free-src',
    spdxId: 'MIT',
    url: 'https://github.com/avaneev/r8brain-free-src',
    copyright: 'Copyright (c) 2013-2025 Aleksey Vaneev',
  },
  ...listApacheComponents({ Oboe: 'https://github.com/google/oboe' }),

  // react-native-incall-manager
  {
    name: 'AppRTC',
    spdxId: 'BSD-3-Clause',
    url: 'https://webrtc.org',
    licensePath: 'react-native-incall-manager/android/src/main/java/com/zxcpoiu/incallmanager/AppRTC/LICENSE',
  },

  // expo-image
  {
    name: 'Glide',
    spdxId: 'BSD-2-Clause',
    url: 'https://github.com/bumptech/glide',
    copyright: 'Copyright 2013 Bump Technologies, Inc.\nCopyright 2014 Google, Inc.',
  },
  {
    name: 'SDWebImage',
    spdxId: 'MIT',
    url: 'https://github.com/SDWebImage/SDWebImage',
    copyright: 'Copyright (c) Olivier Poitrey',
  },
  {
    name: 'libwebp',
    spdxId: 'BSD-3-Clause',
    url: 'https://github.com/webmproject/libwebp',
    copyright: 'Copyright (c) 2010, Google Inc.',
  },
  {
    name: 'libavif',
    spdxId: 'BSD-2-Clause',
    url: 'https://github.com/AOMediaCodec/libavif',
    copyright: 'Copyright 2019 Joe Drago',
  },
  {
    name: 'dav1d',
    spdxId: 'BSD-2-Clause',
    url: 'https://code.videolan.org/videolan/dav1d',
    copyright: 'Copyright 2018-2022, VideoLAN and dav1d authors',
  },
  ...listApacheComponents({
    AndroidSVG: 'https://github.com/BigBadaboom/androidsvg',
    APNG4Android: 'https://github.com/penfeizhou/APNG4Android',
    'Glide Transformations': 'https://github.com/wasabeef/glide-transformations',
  }),

  // expo-camera, react-native-maps and react-native-notify-kit
  ...listApacheComponents({
    ZXingObjC: 'https://github.com/zxingify/zxingify-objc',
    'Google Maps Android Utils': 'https://github.com/googlemaps/android-maps-utils',
    'Google Maps iOS Utils': 'https://github.com/googlemaps/google-maps-ios-utils',
    Guava: 'https://github.com/google/guava',
  }),
];

export function listComponentNotices(): LicenseNotice[] {
  return COMPONENTS.map(({ name, spdxId, url, copyright, licensePath }) => {
    const text = licensePath ? readInstalledFile(licensePath) : formatStandardLicense(spdxId, copyright);
    return { name, spdxId, url, paragraphs: splitParagraphs(text) };
  });
}
