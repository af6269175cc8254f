import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { UNKNOWN_MIME } from '@/constants/files';
import { isAllowed } from '../permissions/DevicePermissions';
import { realPermissions } from '../permissions/realPermissions';
import type { DeviceFiles, LocalFile } from './DeviceFiles';

const PHOTOS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.9,
  // JPEG rather than HEIC, which the server cannot redraw.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function describe(uri: string, name: string | null | undefined, mime: string | undefined): LocalFile {
  const file = new File(uri);
  return { uri, name: (name ?? file.name).normalize('NFC'), mime: mime ?? UNKNOWN_MIME, sizeBytes: file.size };
}

export const pickFiles: DeviceFiles['pick'] = async (source, { multiple }) => {
  if (source === 'file') {
    const { assets } = await getDocumentAsync({ multiple });
    return (assets ?? []).map(({ uri, name, mimeType }) => describe(uri, name, mimeType));
  }

  if (!isAllowed(await realPermissions.request(source === 'camera' ? 'camera' : 'photos'))) return [];
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(PHOTOS)
    : ImagePicker.launchImageLibraryAsync({ ...PHOTOS, allowsMultipleSelection: multiple, orderedSelection: true }));
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({ ...describe(uri, fileName, mimeType), isPhoto: true }));
};
