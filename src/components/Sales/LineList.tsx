import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import AmountRow from './AmountRow';
import type { BillingDocument } from '../../api/generated';
import { layout } from '../../config/theme';
import { useWorkspace } from '../../hooks/Common/useSession';
import { formatMoney, isPositiveAmount } from '../../utils/money';
import { formatLinePricing } from '../../utils/salesLabels';
import AppText from '../Common/AppText';
import Divider from '../Common/Divider';
import PressableRow from '../Common/PressableRow';
import SectionHeader from '../Common/SectionHeader';

interface LineListProps {
  document: Pick<BillingDocument, 'lines' | 'tax' | 'total' | 'terms'>;
  /** Sections between the total and the terms. */
  children?: ReactNode;
}

/** The lines, total and terms of a saved quotation or invoice. */
export default function LineList({ document, children }: LineListProps): ReactNode {
  const { currency } = useWorkspace();
  const { lines, tax, total, terms } = document;
  return (
    <>
      <SectionHeader title="Line items" detail={lines.length} />
      {lines.map((line, index) => (
        <Fragment key={index}>
          <AmountRow
            title={line.description}
            titleLineCount={0}
            subtitle={formatLinePricing(line, currency)}
            amount={formatMoney(line.total, currency)}
          />
          <Divider />
        </Fragment>
      ))}
      <PressableRow accessible style={styles.total}>
        <AppText variant="bodyStrong">
          Total
          {isPositiveAmount(tax) && (
            <AppText
              variant="label"
              color="textMuted"
            >{`  includes ${formatMoney(tax, currency)} tax`}</AppText>
          )}
        </AppText>
        <AppText variant="bodyStrong" isTabular>
          {formatMoney(total, currency)}
        </AppText>
      </PressableRow>
      {children}
      {terms !== '' && (
        <>
          <SectionHeader title="Terms" />
          <AppText color="textSecondary" selectable style={layout.screenContent}>
            {terms}
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: 3,
    paddingVertical: 10,
  },
});
