import type { ImportRecordType } from '../../api/generated';

export type ImportRoutes = {
  /** `projectId` names the project that receives tickets. */
  Import: { recordType: ImportRecordType; projectId?: string };
};
