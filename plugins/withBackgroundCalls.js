const {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const SERVICE_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
];

function withBackgroundAudioMode(config) {
  return withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = [...new Set([...(plist.UIBackgroundModes ?? []), 'audio'])];
    return plistConfig;
  });
}

function withForegroundService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:exported': 'false',
          'android:foregroundServiceType': 'microphone|mediaPlayback',
        },
      },
    ];
    return manifestConfig;
  });
}

/** Lets a huddle continue while the phone is locked or another app is in front. */
module.exports = function withBackgroundCalls(config) {
  return withPlugins(config, [
    withBackgroundAudioMode,
    withForegroundService,
    [AndroidConfig.Permissions.withPermissions, SERVICE_PERMISSIONS],
  ]);
};
