import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { IconDisc } from '../design-system/IconDisc';

const KINDS = [
  { ending: /\.(xlsx?|csv|ods|cell)$/i, icon: FileSpreadsheet, tone: 'good' },
  { ending: /\.(zip|7z|rar|gz|egg|alz)$/i, icon: FileArchive, tone: 'caution' },
  { ending: /\.(jpe?g|png|gif|webp|heic)$/i, icon: FileImage, tone: 'link' },
] as const;

type FileIconProps = { name: string; hasFailed: boolean };

export function FileIcon({ name, hasFailed }: FileIconProps) {
  const kind = KINDS.find(({ ending }) => ending.test(name));
  return <IconDisc icon={kind?.icon ?? FileText} tone={hasFailed ? 'bad' : kind?.tone} />;
}
