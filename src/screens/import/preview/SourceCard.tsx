import type { ReactNode } from 'react';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { ImportFile } from '../../../hooks/csvImport';

export function SourceCard({ file }: { file: ImportFile }): ReactNode {
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon="document-text" color="car" isSolid />}
        title={`From ${file.format.name}`}
        subtitle={file.name}
      />
    </RowGroup>
  );
}
