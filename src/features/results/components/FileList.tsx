import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schemas } from '../../../services/api/types';
import { useOpenFile } from '../hooks/useOpenFile';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

export function FileList({ session }: { session: Schemas['MeasurementSession'] }): ReactElement {
  const { t } = useTranslation('results');
  const format = useFormatters();
  const openFile = useOpenFile(session.id);

  function formatSize(sizeBytes: number): string {
    return sizeBytes < MEGABYTE
      ? `${format.number(Math.ceil(sizeBytes / KILOBYTE))} KB`
      : `${format.number(sizeBytes / MEGABYTE, 1)} MB`;
  }

  return (
    <ListGroup title={t('files.title')}>
      {session.files.map(file => (
        <ListRow
          key={file.id}
          icon={file.contentType.startsWith('image/') ? ImageIcon : FileText}
          title={file.name}
          subtitle={formatSize(file.sizeBytes)}
          trailing={<Icon icon={ExternalLink} size={18} color="muted" />}
          showChevron={false}
          disabled={openFile.isPending}
          onPress={() => openFile.mutate(file.id)}
        />
      ))}
    </ListGroup>
  );
}
