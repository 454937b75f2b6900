import { limits } from '../../../contract/limits';
import type { PickedImage, PickImage } from './types';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function shrink(file: File): Promise<PickedImage> {
  const photo = await createImageBitmap(file);
  const scale = Math.min(1, limits.imageLongEdge / Math.max(photo.width, photo.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(photo.width * scale),
    Math.ceil(photo.height * scale),
  );

  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();

  const formPart = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return { uri: URL.createObjectURL(formPart), formPart };
}

export const pickImage: PickImage = async () => {
  const file = await chooseFile();
  return file ? shrink(file).catch(() => 'unreadable' as const) : 'cancelled';
};
