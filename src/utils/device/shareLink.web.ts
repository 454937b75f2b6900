import type { ShareLink } from './types';

export const shareLink: ShareLink = async (title, url) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  // Closing the share sheet rejects, and is no failure.
  await navigator.share({ title, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
};
