// Expo compiles only this file. tsx lets it import the other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import {
  createAndroidWidgetStrings,
  createIosWidgetStrings,
  createWidgetConfigs,
} from './plugins/widgetConfig';
import { APP_SCHEME } from './src/domain/appUrl';
import type { Language } from './src/domain/language';
import { englishStrings } from './src/i18n/en';
import { koreanStrings } from './src/i18n/ko';
import { COLORS_BY_SCHEME } from './src/ui/theme/colors';

const APP_ID = 'app.paydaycat';
const { light: lightColors, dark: darkColors } = COLORS_BY_SCHEME;

const FONT_DIRECTORY = './node_modules/pretendard/dist/public/static';
const FONT_DEFINITIONS = [
  { path: `${FONT_DIRECTORY}/Pretendard-Regular.otf`, weight: 400 },
  { path: `${FONT_DIRECTORY}/Pretendard-SemiBold.otf`, weight: 600 },
  { path: `${FONT_DIRECTORY}/Pretendard-Bold.otf`, weight: 700 },
];

const USAGE_DESCRIPTIONS = {
  en: {
    calendar:
      'Payday Cat shows your calendar events beside your jobs, and saves the personal events you add.',
    photos: 'Payday Cat attaches the photos you choose to a job.',
  },
  ko: {
    calendar: '캘린더 일정을 작업과 함께 보여 주고, 추가한 개인 일정을 캘린더에 저장해요.',
    photos: '고른 사진을 작업에 첨부할 때 사용해요.',
  },
};

function createLocale(language: Language) {
  const { common, widgets } = language === 'ko' ? koreanStrings : englishStrings;
  const { calendar, photos } = USAGE_DESCRIPTIONS[language];
  return {
    ios: {
      CFBundleDisplayName: common.appName,
      NSCalendarsUsageDescription: calendar,
      NSCalendarsFullAccessUsageDescription: calendar,
      NSPhotoLibraryUsageDescription: photos,
      'Localizable.strings': createIosWidgetStrings(widgets),
    },
    android: { app_name: common.appName, ...createAndroidWidgetStrings(widgets) },
  };
}

const config: ExpoConfig = {
  name: englishStrings.common.appName,
  slug: 'payday-cat',
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { en: createLocale('en'), ko: createLocale('ko') },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/foreground.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: darkColors.tones.received.text,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['expo-router', { root: './src/app', sitemap: false }],
    // A phone in a right-to-left language gets the English text, so the layout must not be mirrored.
    ['expo-localization', { supportedLocales: ['en', 'ko'], supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/sprites/cat.png',
        imageWidth: 120,
        backgroundColor: lightColors.background,
        dark: { image: './assets/sprites/cat.png', backgroundColor: darkColors.background },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Pretendard', fontDefinitions: FONT_DEFINITIONS }] },
      },
    ],
    ['expo-calendar', { calendarPermission: USAGE_DESCRIPTIONS.en.calendar, remindersPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: USAGE_DESCRIPTIONS.en.photos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: lightColors.tones.orange.text,
        enableRemoteNotifications: false,
      },
    ],
    './plugins/withOfflineRelease.ts',
    './plugins/withWidgetUpdatePeriod.ts',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        enableAndroid: true,
        widgets: createWidgetConfigs(),
      },
    ],
  ],
};

export default config;
