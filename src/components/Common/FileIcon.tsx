import type { ReactNode } from 'react';

import IconTile from './IconTile';
import type { ColorName } from '../../config/theme';
import type { IconName } from '../../types/icons';
import { getFileExtension } from '../../utils/files';

interface FileIconProps {
  fileName: string;
  fill?: ColorName;
}

const FILE_TYPES: { extensions: string[]; icon: IconName; color: ColorName }[] = [
  { extensions: ['pdf'], icon: 'file-pdf-box', color: 'danger' },
  { extensions: ['xlsx', 'xls', 'csv', 'ods', 'numbers'], icon: 'file-table', color: 'success' },
  { extensions: ['docx', 'doc', 'odt', 'txt', 'md'], icon: 'file-document', color: 'accentText' },
  { extensions: ['pptx', 'ppt', 'odp', 'key'], icon: 'file-chart', color: 'warning' },
  {
    extensions: ['jpg', 'jpeg', 'png', 'gif', 'webp', 'heic', 'svg'],
    icon: 'image',
    color: 'accentText',
  },
  { extensions: ['mov', 'mp4', 'webm'], icon: 'video-outline', color: 'textSecondary' },
  { extensions: ['zip'], icon: 'folder-zip', color: 'warning' },
];

export default function FileIcon({ fileName, fill }: FileIconProps): ReactNode {
  const extension = getFileExtension(fileName);
  const fileType = FILE_TYPES.find(({ extensions }) => extensions.includes(extension));
  return (
    <IconTile
      icon={fileType?.icon ?? 'file-outline'}
      color={fileType?.color ?? 'textSecondary'}
      fill={fill}
    />
  );
}
