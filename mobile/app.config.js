const { withAndroidManifest, withEntitlementsPlist } = require("expo/config-plugins")

/**
 * What Expo's template and the libraries ask for, and the app never uses. DETECT_SCREEN_CAPTURE
 * must stay: expo-screen-capture uses it as the app starts.
 */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
  "android.permission.ACCESS_WIFI_STATE",
  // The camera app records a video's sound, and the system's picker reads the photo library.
  "android.permission.RECORD_AUDIO",
  "android.permission.READ_MEDIA_IMAGES",
  // expo-secure-store's biometrics.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-notifications brings remote push, an install referrer, and each launcher's icon badge.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
]

/** Notifications here are local, and the entitlement for push needs a paid Apple account. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults["aps-environment"]
    return entitled
  })

const STORAGE = "android.permission.WRITE_EXTERNAL_STORAGE"

/** expo-image-picker opens no camera without storage up to Android 9. A camera itself is optional. */
const withCamera = (config) =>
  withAndroidManifest(config, (modded) => {
    const { manifest } = modded.modResults
    const upToAndroid9 = { "android:maxSdkVersion": "28", "tools:replace": "android:maxSdkVersion" }
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== STORAGE),
      { $: { "android:name": STORAGE, ...upToAndroid9 } },
    ]
    manifest["uses-feature"] = [
      { $: { "android:name": "android.hardware.camera", "android:required": "false" } },
    ]
    return modded
  })

module.exports = ({ config }) =>
  withCamera(
    withoutPush({
      ...config,
      android: { ...config.android, blockedPermissions: UNUSED_PERMISSIONS },
      // The server has the browser build under /app. Expo does not support a base URL on phones,
      // where it would also prefix the paths of fonts and images, so only that build gets one.
      ...(process.env.npm_lifecycle_event === "build:web" && { experiments: { baseUrl: "/app" } }),
    }),
  )
