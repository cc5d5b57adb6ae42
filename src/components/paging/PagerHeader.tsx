import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { listMountedIndexes, PageContent, type RenderPage } from './PageContent';
import { SlidingPage } from './SlidingPage';

type Props = {
  index: number;
  position: SharedValue<number>;
  width: number;
  renderPage: RenderPage;
};

/** Slides in step with the `Pager` that writes `position`. It is as high as its current page. */
export function PagerHeader({ index, position, width, renderPage }: Props): ReactNode {
  return (
    <View style={[styles.viewport, { width }]}>
      {listMountedIndexes(index).map((pageIndex) => (
        <SlidingPage
          key={pageIndex}
          index={pageIndex}
          position={position}
          width={width}
          isCurrent={pageIndex === index}
        >
          <PageContent index={pageIndex} renderPage={renderPage} />
        </SlidingPage>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
