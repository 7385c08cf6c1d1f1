import { waitFor } from '@testing-library/react-native';
import axios from 'axios';

/** Waits until the latest mail to `email` has `heading`, and returns its code. */
export function readMailedCode(email, heading) {
  return waitFor(
    async () => {
      const { data } = await axios.get(`${process.env.TEST_SERVER_URL}/dev/mailbox/${email}.html`);
      expect(data).toContain(heading);
      return />([A-Z0-9]{8})</.exec(data)[1];
    },
    { interval: 250 },
  );
}
