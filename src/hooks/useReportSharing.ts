import { useToast } from '../components/overlays/ToastProvider';
import {
  useShareReportPdf,
  type NightlyReport,
} from '../services/reportQueries';

/** Downloads the PDF and opens the share sheet, which can view, print, save and send it. */
export function useReportSharing(report: NightlyReport): {
  shareReport: () => void;
  isSharing: boolean;
} {
  const { showErrorToast } = useToast();
  const { mutate, isPending } = useShareReportPdf();
  return {
    shareReport: () => mutate(report, { onError: showErrorToast }),
    isSharing: isPending,
  };
}
