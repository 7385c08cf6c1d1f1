import type { InviteResponse } from '../../api/generated';
import { copyText } from '../../services/feedback';
import { useServices } from '../Common/useServices';
import { useWorkspace } from '../Common/useSession';

export function useInviteSharing({ code, url }: InviteResponse): {
  copyCode: () => void;
  shareLink: () => void;
} {
  const { shareSheet } = useServices();
  const { name } = useWorkspace();
  return {
    copyCode: () => copyText(code, 'Code copied'),
    shareLink: () => shareSheet.shareText(`Join ${name} on Crewlane: ${url}`),
  };
}
