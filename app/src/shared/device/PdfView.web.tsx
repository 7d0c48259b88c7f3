import { useEffect, useEffectEvent, useRef } from 'react';
import { drawPdf } from './drawPdf.web';
import { bytesOf } from './pdfFiles.web';
import type { PdfViewProps } from './twins';

export const PdfView = ({ file: { uri }, label, onError }: PdfViewProps) => {
  const pages = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const container = pages.current;
    let isShown = true;
    const show = async () => {
      for await (const page of drawPdf(bytesOf({ uri }))) {
        if (!isShown) {
          return;
        }
        container?.append(page);
      }
    };
    show().catch(() => isShown && fail());
    return () => {
      isShown = false;
      container?.replaceChildren();
    };
  }, [uri]);

  return (
    <div
      ref={pages}
      role="document"
      aria-label={label}
      tabIndex={0}
      style={SCROLLER}
    />
  );
};

const SCROLLER = { flex: '1 1 0', minHeight: 0, overflowY: 'auto' } as const;
