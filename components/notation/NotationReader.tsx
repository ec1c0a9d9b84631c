import { Maximize } from '@tamagui/lucide-icons/icons/Maximize';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { NOTATION_ZOOM } from '@/constants/limits';
import type { NotationFile, NotationPage } from '@/hooks/content/useNotationFiles';
import { IconButton } from '@/src/ui/IconButton';

import { FullScreenPages } from './FullScreenPages';
import { PageList, type PageListHandle } from './PageList';
import { PdfButton } from './PdfButton';
import { Toolbar } from './Toolbar';
import { ZoomButtons } from './ZoomButtons';

interface NotationReaderProps {
  pages: readonly NotationPage[];
  pdf: NotationFile | undefined;
}

export function NotationReader({ pages, pdf }: NotationReaderProps) {
  const list = useRef<PageListHandle>(null);
  const [scale, setScale] = useState<number>(NOTATION_ZOOM.min);
  const [fullScreenPosition, setFullScreenPosition] = useState<number | null>(null);

  return (
    <>
      <PageList ref={list} pages={pages} scale={scale} onOpen={setFullScreenPosition} />
      <Toolbar>
        <ZoomButtons scale={scale} onZoom={setScale} />
        <View style={{ flex: 1 }} />
        {pdf && <PdfButton pdf={pdf} />}
        <IconButton
          label="Full screen"
          icon={Maximize}
          onPress={() => setFullScreenPosition(list.current?.positionInView() ?? 0)}
        />
      </Toolbar>
      {fullScreenPosition !== null && (
        <FullScreenPages
          pages={pages}
          position={Math.min(fullScreenPosition, pages.length - 1)}
          onTurnTo={setFullScreenPosition}
          onClose={() => setFullScreenPosition(null)}
        />
      )}
    </>
  );
}
