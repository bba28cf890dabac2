export interface Credit {
  name: string;
  /** The licence and the copyright holder. */
  notice: string;
  /** The project's page, which has the full licence. */
  url: string;
}

function createCredit(name: string, notice: string, repository: string): Credit {
  return { name, notice, url: `https://github.com/${repository}` };
}

export const ART_CREDITS = [
  createCredit('Fluent Emoji', 'MIT · © Microsoft Corporation', 'microsoft/fluentui-emoji'),
  createCredit(
    'Fluent System Icons',
    'MIT · © Microsoft Corporation',
    'microsoft/fluentui-system-icons',
  ),
  createCredit('Inter', 'SIL OFL 1.1 · The Inter Project Authors', 'rsms/inter'),
  createCredit('Flite', 'BSD-style · Carnegie Mellon University', 'festvox/flite'),
];

/** What the npm packages' Gradle files and podspecs add. `licences.json` has the packages themselves. */
export const NATIVE_LIBRARY_CREDITS = [
  createCredit('Android Image Cropper', 'Apache 2.0 · CanHub', 'CanHub/Android-Image-Cropper'),
  createCredit('AndroidSVG', 'Apache 2.0 · Paul LeBeau', 'BigBadaboom/androidsvg'),
  createCredit('AndroidX', 'Apache 2.0 · The Android Open Source Project', 'androidx/androidx'),
  createCredit('APNG4Android', 'Apache 2.0 · Zhou Pengfei', 'penfeizhou/APNG4Android'),
  createCredit('Brotli', 'MIT · The Brotli Authors', 'google/brotli'),
  createCredit('dav1d', 'BSD 2-Clause · VideoLAN', 'videolan/dav1d'),
  createCredit(
    'double-conversion',
    'BSD 3-Clause · The V8 project authors',
    'google/double-conversion',
  ),
  createCredit('fast_float', 'MIT · The fast_float authors', 'fastfloat/fast_float'),
  createCredit('fbjni', 'Apache 2.0 · Meta', 'facebookincubator/fbjni'),
  createCredit('Firebase Android SDK', 'Apache 2.0 · Google', 'firebase/firebase-android-sdk'),
  createCredit('fmt', 'MIT · Victor Zverovich', 'fmtlib/fmt'),
  createCredit('Folly', 'Apache 2.0 · Meta', 'facebook/folly'),
  createCredit('Fresco', 'MIT · Meta', 'facebook/fresco'),
  createCredit('Glide', 'BSD, MIT, Apache 2.0 · Google', 'bumptech/glide'),
  createCredit('Glide Transformations', 'Apache 2.0 · Wasabeef', 'wasabeef/glide-transformations'),
  createCredit('glog', 'BSD 3-Clause · Google', 'google/glog'),
  createCredit('Gson', 'Apache 2.0 · Google', 'google/gson'),
  createCredit('Hermes', 'MIT · Meta', 'facebook/hermes'),
  createCredit('Kotlin', 'Apache 2.0 · JetBrains', 'JetBrains/kotlin'),
  createCredit('libavif', 'BSD 2-Clause · Joe Drago', 'AOMediaCodec/libavif'),
  createCredit('libwebp', 'BSD 3-Clause · Google', 'webmproject/libwebp'),
  createCredit(
    'Material Components',
    'Apache 2.0 · Google',
    'material-components/material-components-android',
  ),
  createCredit('OkHttp, Okio', 'Apache 2.0 · Square', 'square/okhttp'),
  createCredit('SDWebImage', 'MIT · Olivier Poitrey', 'SDWebImage/SDWebImage'),
  createCredit('ShortcutBadger', 'Apache 2.0 · Leo Lin', 'leolin310148/ShortcutBadger'),
  createCredit('SocketRocket', 'BSD 3-Clause · Meta', 'facebookincubator/SocketRocket'),
  createCredit('SoLoader', 'Apache 2.0 · Meta', 'facebook/SoLoader'),
  createCredit('Zstandard', 'BSD 3-Clause · Meta', 'facebook/zstd'),
  createCredit('ZXingObjC', 'Apache 2.0 · ZXing authors', 'zxingify/zxingify-objc'),
];
