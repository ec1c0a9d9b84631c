import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { NotationPage } from '@/hooks/content/useNotationFiles';

interface PageImageProps {
  page: NotationPage;
  uri: string;
  /** Set where a transform enlarges it: a phone otherwise decodes only as much as its layout needs. */
  keepsEveryPixel?: boolean;
}

export function PageImage({ page, uri, keepsEveryPixel = false }: PageImageProps) {
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={page.label}
      // A second cache would outlive "Clear notation cache".
      cachePolicy="none"
      allowDownscaling={!keepsEveryPixel}
      contentFit="contain"
      draggable={false}
      style={StyleSheet.absoluteFill}
      onLoad={({ source: { width, height } }) => height > 0 && page.onAspectRatio(width / height)}
      onError={page.onUnreadable}
    />
  );
}
