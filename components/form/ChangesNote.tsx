import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { Banner } from '../design-system/Banner';

type ChangesNoteProps = { lines: (string | false | undefined)[] };

/** What someone else did while a form was open. A long list scrolls, so that Save stays in view. */
export function ChangesNote({ lines }: ChangesNoteProps) {
  return (
    <ScrollView className="max-h-36 rounded-control">
      <Banner tone="external" icon={TriangleAlert} message={lines.filter(Boolean).join('\n')} />
    </ScrollView>
  );
}
