// What each native module and its browser twin have in common.

export type PickedImage = { uri: string; formPart: Blob };

export type PickResult = PickedImage | 'cancelled' | 'denied' | 'unreadable';

/** Opens the photo library, and gives a copy that is small enough to upload. */
export type PickImage = () => Promise<PickResult>;

export type ShareLink = (title: string, url: string) => Promise<'shared' | 'copied'>;
