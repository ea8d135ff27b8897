import type { ImageResizerService, ResizedImage, ResizeOptions } from '@platform/types';

import { createCanvasContext } from './samplePhoto';

export class FakeCanvasImageResizer implements ImageResizerService {
  resizeImage = async (uri: string, options: ResizeOptions): Promise<ResizedImage> => {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();

    const scale = Math.min(1, options.maxSidePixels / Math.max(image.width, image.height));
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    const context = createCanvasContext(width, height);
    context.drawImage(image, 0, 0, width, height);

    const response = await fetch(context.canvas.toDataURL('image/jpeg', options.quality / 100));
    const file = new File([await response.blob()], 'photo.jpg', { type: 'image/jpeg' });
    return { file, byteCount: file.size };
  };
}
