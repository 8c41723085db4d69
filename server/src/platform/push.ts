import { Expo } from 'expo-server-sdk';
import type { Settings } from './settings';

export type PushSender = Expo;

export const expoPush = ({ EXPO_ACCESS_TOKEN }: Pick<Settings, 'EXPO_ACCESS_TOKEN'>): PushSender =>
  new Expo({ accessToken: EXPO_ACCESS_TOKEN });
