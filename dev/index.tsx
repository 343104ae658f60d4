import '@expo/metro-runtime';

import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import type { NativeServices, SdkServices, Services } from '@/services/services';

import { emulateFontScale } from './preview/emulateFontScale';
import { createStandInNativeServices, createStandInSdkServices } from './preview/standIns';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '3000';

/* eslint-disable @typescript-eslint/no-require-imports -- A device module fails on import where its native code is missing. */
function loadSdkServices(apiUrl: string): SdkServices {
  return require('@/services/createSdkServices').createSdkServices(apiUrl);
}

function loadNativeServices(): NativeServices {
  return require('@/services/createNativeServices').createNativeServices();
}

function createBrowserServices(): Services {
  emulateFontScale();
  // End-to-end tests start a server on a free port, and store its address under this key.
  const apiUrl = localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  return { ...createStandInSdkServices(apiUrl), ...createStandInNativeServices() };
}

function createPhoneServices(): Services {
  // The server runs on the computer that serves the bundle.
  const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return {
    ...loadSdkServices(`http://${host}:${API_PORT}`),
    ...(isRunningInExpoGo() ? createStandInNativeServices() : loadNativeServices()),
  };
}

registerApp(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices());
