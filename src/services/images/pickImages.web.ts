import { imageProblem } from '@/core/importing/imageFile';
import { IMAGE_LIMITS } from '@/core/importing/imageLimits';
import type { ImageChooser, PickedImage } from './pickImages.types';

async function inspect(file: File): Promise<PickedImage> {
  const { name } = file;
  if (file.size > IMAGE_LIMITS.bytes) return { name, problem: 'tooHeavy' };
  const problem = imageProblem(new Uint8Array(await file.arrayBuffer()));
  if (problem && problem !== 'heic') return { name, problem };
  // Which formats a browser decodes is known only by trying.
  return createImageBitmap(file, { resizeWidth: 1, resizeHeight: 1 }).then(
    () => ({ name, uri: URL.createObjectURL(file) }),
    () => ({ name, problem: problem ?? 'notAnImage' }),
  );
}

async function inspectAll(files: FileList | null | undefined): Promise<PickedImage[]> {
  const images: PickedImage[] = [];
  for (const file of [...(files ?? [])]) {
    const isFull = images.filter(image => !image.problem).length >= IMAGE_LIMITS.count;
    images.push(isFull ? { name: file.name, problem: 'tooMany' } : await inspect(file));
  }
  return images;
}

// expo-image-picker decodes each file whole before it answers, and fails the whole choice over one bad file.
function choose(options: Partial<Pick<HTMLInputElement, 'multiple' | 'capture'>>): Promise<PickedImage[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
    ...options,
  });
  document.body.append(input);
  return new Promise<PickedImage[]>(resolve => {
    input.onchange = () => resolve(inspectAll(input.files));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

export const imagePicker: ImageChooser = {
  // A desktop browser answers `capture` with the same file dialog.
  hasCamera: matchMedia('(pointer: coarse)').matches,
  fromLibrary: most => choose({ multiple: most > 1 }),
  fromCamera: () => choose({ capture: 'environment' }),
  onHandedOver(listener) {
    const listening = new AbortController();
    const take = (event: Event, transfer: DataTransfer | null): void => {
      if (!transfer?.files.length) return;
      event.preventDefault();
      void inspectAll(transfer.files).then(listener);
    };
    window.addEventListener('dragover', event => event.preventDefault(), { signal: listening.signal });
    window.addEventListener('drop', event => take(event, event.dataTransfer), { signal: listening.signal });
    window.addEventListener('paste', event => take(event, event.clipboardData), { signal: listening.signal });
    return () => listening.abort();
  },
  release: uri => URL.revokeObjectURL(uri),
};
