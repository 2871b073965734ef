import { Linking, Share } from 'react-native';

import type { OtherApps } from '../../domain/ports/device';

export const otherApps: OtherApps = {
  shareText: async (message) => void (await Share.share({ message })),
  dial: (digits) => Linking.openURL(`tel:${digits}`),
};
