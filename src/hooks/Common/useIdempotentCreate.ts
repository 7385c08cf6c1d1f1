import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

/** Returns a function that creates one record, however often a form retries it. */
export function useIdempotentCreate<Create, Update, Result extends { id: string }>(
  createRecord: (values: Create & { clientId: string }) => Promise<Result>,
  updateRecord: (recordId: string, values: Update) => Promise<Result>,
): (values: Create & Update) => Promise<Result> {
  const [clientId] = useState(randomUUID);
  const attemptCount = useRef(0);
  return async (values) => {
    attemptCount.current += 1;
    const record = await createRecord({ ...values, clientId });
    // An attempt whose response was lost may have stored values that were edited since.
    return attemptCount.current > 1 ? updateRecord(record.id, values) : record;
  };
}
