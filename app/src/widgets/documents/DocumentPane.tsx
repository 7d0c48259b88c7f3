import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PdfView } from '../../shared/device/PdfView';
import type { PdfFile } from '../../shared/device/pdfFiles';
import { Fill } from '../../shared/ui/layout';
import { LoadFailure } from '../../shared/ui/LoadFailure';
import { PageBody } from '../../shared/ui/PageBody';
import { QueryFallback } from '../../shared/ui/QueryFallback';
import type { Loadable } from '../../shared/ui/QueryFallback';

type DocumentPaneProps = {
  file: PdfFile | undefined;
  label: string;
  query: Loadable;
};

export const DocumentPane = ({ file, label, query }: DocumentPaneProps) => {
  const { t } = useTranslation('documents');
  const [unreadable, setUnreadable] = useState<PdfFile>();
  if (!file) {
    return (
      <PageBody>
        <QueryFallback query={query} rows={6} />
      </PageBody>
    );
  }
  return file === unreadable ? (
    <LoadFailure
      message={t('unreadable')}
      onRetry={() => {
        setUnreadable(undefined);
        query.refetch();
      }}
    />
  ) : (
    <Fill>
      <PdfView
        key={file.uri}
        file={file}
        label={label}
        onError={() => setUnreadable(file)}
      />
    </Fill>
  );
};
