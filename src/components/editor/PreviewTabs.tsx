import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../ui';

export type FormTab = 'edit' | 'preview';

export function PreviewTabs(props: {
  value: FormTab;
  onChange(tab: FormTab): void;
}): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <SegmentedControl<FormTab>
      {...props}
      options={[
        { value: 'edit', label: t('form.editTab') },
        { value: 'preview', label: t('form.previewTab') },
      ]}
    />
  );
}
