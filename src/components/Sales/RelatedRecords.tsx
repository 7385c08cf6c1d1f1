import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '../../config/theme';
import type { PagedQuery } from '../../hooks/Common/usePagedQuery';
import AppText from '../Common/AppText';
import Button, { type ButtonProps } from '../Common/Button';
import Divider from '../Common/Divider';
import NextPageStatus from '../Common/NextPageStatus';
import SectionError from '../Common/SectionError';
import SectionHeader from '../Common/SectionHeader';
import Skeleton from '../Common/Skeleton';
import SkeletonBlock from '../Common/SkeletonBlock';

export const RELATED_PAGE_SIZE = 5;

interface RelatedRecordsProps<Item> {
  title: string;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  emptyLabel: string;
  addAction?: Pick<ButtonProps, 'label' | 'onPress'> | false;
}

/** A short list that is one section of a screen. */
export default function RelatedRecords<Item extends { id: string }>({
  title,
  query,
  renderItem,
  emptyLabel,
  addAction,
}: RelatedRecordsProps<Item>): ReactNode {
  const { data: items, error } = query;
  return (
    <>
      <SectionHeader title={title} />
      {items?.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {items?.length === 0 && !addAction && (
        <AppText color="textMuted" style={layout.screenContent}>
          {emptyLabel}
        </AppText>
      )}
      {!items && error && <SectionError message="This list didn’t load." onRetry={query.refetch} />}
      {!items && !error && (
        <Skeleton style={[layout.screenContent, styles.skeleton]}>
          <SkeletonBlock width="45%" height={12} />
          <SkeletonBlock width="70%" height={10} isFaint />
        </Skeleton>
      )}
      <NextPageStatus query={query} />
      {addAction && <Button {...addAction} icon="plus" variant="text" />}
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { minHeight: 70 } });
