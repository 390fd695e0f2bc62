import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { InlineError, ListGroup, ListRow, Sheet, showToast, Text } from '../../../components';
import { useTheme } from '../../../hooks/useTheme';
import { useExport } from '../hooks/useExport';

const OPTIONS = [
  { format: 'csv', icon: FileSpreadsheet, tone: 'success' },
  { format: 'fhir', icon: Hospital, tone: 'primary' },
] as const;

interface ExportSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function ExportSheet({ visible, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const download = useExport();

  function closeWithToast(): void {
    onClose();
    showToast({ tone: 'success', message: t('export.opened') });
  }

  return (
    <Sheet visible={visible} title={t('export.title')} onClose={onClose} onHidden={download.reset}>
      <Text color="muted">{t('export.message')}</Text>
      <InlineError error={download.error} />
      <ListGroup>
        {OPTIONS.map(({ format, icon, tone }) => {
          const isPreparing = download.isPending && download.variables === format;
          return (
            <ListRow
              key={format}
              icon={icon}
              tone={tone}
              title={t(`export.${format}.title`)}
              subtitle={t(`export.${format}.subtitle`)}
              trailing={
                isPreparing && (
                  <ActivityIndicator color={colors.primary} aria-label={t('export.preparing')} />
                )
              }
              showChevron={!isPreparing}
              disabled={download.isPending || !visible}
              onPress={() => download.mutate(format, { onSuccess: closeWithToast })}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
