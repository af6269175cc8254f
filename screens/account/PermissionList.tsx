import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Button } from '@/components/design-system/Button';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import type { Icon } from '@/components/design-system/Glyph';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Tag } from '@/components/design-system/Tag';
import { useServices } from '@/contexts/ServicesContext';
import { useOpenSettings } from '@/hooks/useOpenSettings';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import { isAllowed, type PermissionName, type PermissionStatus } from '@/lib/device/permissions/DevicePermissions';
import { usePreferences } from '@/stores/preferences';

function StatusMark({ status, onAsk }: { status: PermissionStatus; onAsk?(): void }) {
  const t = useTranslate();
  const openSettings = useOpenSettings();
  if (status === 'notAsked') return <Button kind="link" label={t('settings.permissions.allow')} onPress={onAsk} />;
  if (status === 'denied')
    return <Button kind="link" label={t('common.permission.openSettings')} onPress={openSettings} />;
  return <Tag label={t(`settings.permissions.statuses.${status}`)} tone={isAllowed(status) ? 'good' : 'secondary'} />;
}

function SystemPermissionRow({ name, icon }: { name: PermissionName; icon: Icon }) {
  const t = useTranslate();
  const { status, isDenied, request } = usePermission(name);
  return (
    <Row
      label={t(`settings.permissions.${name}.name`)}
      detail={t(`settings.permissions.${name}.${isDenied ? 'loss' : 'use'}`)}
      leading={<IconDisc icon={icon} tone={isAllowed(status) ? 'link' : 'secondary'} />}
      aside={status && <StatusMark status={status} onAsk={request} />}
    />
  );
}

/** Neither phone system asks before its identifier is read, so this consent is the app's own. */
function PhoneConsentRow() {
  const t = useTranslate();
  const { device } = useServices();
  const consent = usePreferences(({ sendsDeviceId }) => sendsDeviceId);
  const row = {
    label: t('settings.permissions.phone.name'),
    detail: t(`settings.permissions.phone.${consent === false ? 'loss' : 'use'}`),
    leading: <IconDisc icon={Smartphone} tone={consent ? 'link' : 'secondary'} />,
  };
  if (!device.identify) return <Row {...row} aside={<StatusMark status="unavailable" />} />;
  return (
    <SwitchRow
      {...row}
      checked={consent === true}
      onChange={(sendsDeviceId) => usePreferences.setState({ sendsDeviceId })}
    />
  );
}

type PermissionListProps = { label?: string };

export function PermissionList({ label }: PermissionListProps) {
  const t = useTranslate();
  const openSettings = useOpenSettings();
  return (
    <RowGroup label={label}>
      <SystemPermissionRow name="camera" icon={Camera} />
      <SystemPermissionRow name="location" icon={MapPin} />
      <SystemPermissionRow name="contacts" icon={BookUser} />
      <PhoneConsentRow />
      <SystemPermissionRow name="photos" icon={ImageIcon} />
      <SystemPermissionRow name="notifications" icon={Bell} />
      <Row
        label={t('settings.permissions.deviceSettings')}
        leading={<IconDisc icon={Settings} />}
        onPress={openSettings}
      />
    </RowGroup>
  );
}
