import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, layout, radius, spacing } from '../../config/theme';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import IconButton from '../Common/IconButton';

const A4_ASPECT_RATIO = 210 / 297;
const ENLARGED_SCALE = 2;

interface PdfPagesProps {
  pageUrls: readonly string[];
}

/** One page at a time, since a hundred decoded pages would not fit in memory. */
export default function PdfPages({ pageUrls }: PdfPagesProps): ReactNode {
  const [pageIndex, setPageIndex] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = pageUrls[pageIndex];
  const pageLabel = `Page ${pageIndex + 1} of ${pageUrls.length}`;
  const width = (useWindowDimensions().width - 2 * spacing.lg) * (isEnlarged ? ENLARGED_SCALE : 1);
  return (
    <View style={styles.pages}>
      {url === failedUrl ? (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title="This page didn’t load"
          isInset
          action={{ label: 'Try again', onPress: () => setFailedUrl(undefined) }}
        />
      ) : (
        <ScrollView horizontal scrollEnabled={isEnlarged}>
          <Image
            source={url}
            alt={pageLabel}
            recyclingKey={url}
            cachePolicy="memory"
            contentFit="contain"
            allowDownscaling={false}
            style={[styles.page, { width, height: width / A4_ASPECT_RATIO }]}
            onError={() => setFailedUrl(url)}
          />
        </ScrollView>
      )}
      <View style={layout.row}>
        <IconButton
          icon={isEnlarged ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isEnlarged ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
        <AppText variant="label" color="textSecondary" style={layout.fill}>
          {pageLabel}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Previous page"
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next page"
          isDisabled={pageIndex === pageUrls.length - 1}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  page: { borderRadius: radius.md, backgroundColor: colors.surfaceLow },
});
