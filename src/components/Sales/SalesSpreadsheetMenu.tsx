import type { ReactNode } from 'react';

import { useSpreadsheetActions } from '../../hooks/Imports/useSpreadsheetActions';
import MenuButton from '../Common/MenuButton';

export default function SalesSpreadsheetMenu(): ReactNode {
  const lists = [
    useSpreadsheetActions('lead'),
    useSpreadsheetActions('deal'),
    useSpreadsheetActions('invoice'),
    useSpreadsheetActions('payment'),
  ];
  return (
    <MenuButton
      label="Import or export"
      title="Import or export"
      actions={[
        ...lists.map(({ importAction }) => importAction),
        ...lists.map(({ exportAction }) => exportAction),
      ]}
    />
  );
}
