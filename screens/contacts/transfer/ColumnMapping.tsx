import { useFormik } from 'formik';
import { ActionPair } from '@/components/design-system/ActionPair';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { CompactBar } from '@/components/design-system/CompactBar';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody, ScreenFooter } from '@/components/design-system/Screen';
import { SelectField } from '@/components/form/SelectField';
import { useBackButton } from '@/hooks/useBackButton';
import { useTranslate } from '@/hooks/useTranslate';
import { COLUMN_ROLES, type ColumnRole, type FileLayout, type FileReading } from '@/types/contacts/files';

const LEFT_OUT = 'leftOut';

type Mapping = { hasHeadings: boolean; roles: (ColumnRole | typeof LEFT_OUT)[] };

type ColumnMappingProps = { layout: FileLayout; onApply(choice: Partial<FileReading>): void; onClose(): void };

/** Lets the user say which column is which. */
export function ColumnMapping({ layout: { columns, hasHeadings }, onApply, onClose }: ColumnMappingProps) {
  const t = useTranslate();
  useBackButton(onClose);
  const form = useFormik<Mapping>({
    initialValues: { hasHeadings, roles: columns.map(({ role }) => role ?? LEFT_OUT) },
    onSubmit(mapping) {
      onApply({ ...mapping, roles: mapping.roles.map((role) => (role === LEFT_OUT ? null : role)) });
      onClose();
    },
  });
  const options = [
    { value: LEFT_OUT, label: t('contacts.file.leaveOut') },
    ...COLUMN_ROLES.map((value) => ({ value, label: t(`contactFields.${value}`) })),
  ];

  return (
    <Screen>
      <CompactBar title={t('contacts.file.columns')} onClose={onClose} />
      <ScreenBody>
        <RowGroup>
          <SwitchRow
            label={t('contacts.file.hasHeadings')}
            checked={form.values.hasHeadings}
            onChange={(checked) => void form.setFieldValue('hasHeadings', checked)}
          />
        </RowGroup>
        {columns.map(
          ({ heading, sample }, index) =>
            (!!sample || !form.values.hasHeadings) && (
              <SelectField
                key={index}
                form={form}
                name={`roles.${index}`}
                label={heading || t('contacts.file.column', { number: index + 1 })}
                hint={sample && t('contacts.file.sample', { sample })}
                options={options}
              />
            ),
        )}
      </ScreenBody>
      <ScreenFooter>
        <ActionPair onCancel={onClose} action={{ label: t('contacts.file.apply'), onPress: form.submitForm }} />
      </ScreenFooter>
    </Screen>
  );
}
