import { openSettings, openURL } from 'expo-linking';

import type { SystemLinks } from './system-links';

export const expoSystemLinks: SystemLinks = { openUrl: openURL, openAppSettings: openSettings };
