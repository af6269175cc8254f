import { toLocalFile } from './browserFiles';
import type { DeviceFiles } from './DeviceFiles';

// Offered these, Safari turns HEIC into JPEG.
const PHOTO_TYPES = 'image/jpeg,image/png,image/webp,image/gif';

export const pickFiles: DeviceFiles['pick'] = (source, { multiple }) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, multiple });
    if (source !== 'file') input.accept = PHOTO_TYPES;
    if (source === 'camera') input.setAttribute('capture', 'environment');

    function finish() {
      resolve(Array.from(input.files ?? [], (file) => ({ ...toLocalFile(file), isPhoto: source !== 'file' })));
      input.remove();
    }

    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
