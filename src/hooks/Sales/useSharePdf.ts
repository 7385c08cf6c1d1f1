import { useShareDownload } from '../Common/useFileSharing';

interface PdfSharing {
  sharePdf: () => void;
  isPreparing: boolean;
}

/** Opens the PDF of the API route `path` in the share sheet. */
export function useSharePdf(path: string, title: string): PdfSharing {
  const { mutate, isPending } = useShareDownload();
  return {
    sharePdf: () => mutate({ path, name: `${title}.pdf`, mime: 'application/pdf' }),
    isPreparing: isPending,
  };
}
