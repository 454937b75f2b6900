import { Platform, Share } from 'react-native';
import type { ShareLink } from './types';

export const shareLink: ShareLink = async (title, url) => {
  // Android shares the message alone.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { message: `${title}\n${url}` },
  );
  return 'shared';
};
