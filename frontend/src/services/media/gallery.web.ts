import type * as Native from './gallery';

// expo-image-picker rejects the whole choice when one file has no image type, as HEIC has on Windows and Linux.
export const pickFromGallery: typeof Native.pickFromGallery = (atMost) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*,.heic,.heif',
      multiple: atMost > 1,
      hidden: true,
    });
    const finish = (): void => {
      resolve([...(input.files ?? [])].map((file) => URL.createObjectURL(file)));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

export const recoverPicked: typeof Native.recoverPicked = () => Promise.resolve([]);
