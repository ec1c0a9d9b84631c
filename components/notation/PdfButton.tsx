import { FileText } from '@tamagui/lucide-icons/icons/FileText';
import { isRunningInExpoGo } from 'expo';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import type { NotationFile } from '@/hooks/content/useNotationFiles';
import { Button } from '@/src/ui/Button';
import { IconButton } from '@/src/ui/IconButton';
import { X } from '@/src/ui/icons';
import { GUTTER } from '@/src/ui/metrics';
import { Text } from '@/src/ui/Text';
import { showToast } from '@/src/ui/toast';

import { FullScreen } from './FullScreen';
import { PdfView } from './PdfView';
import { Toolbar } from './Toolbar';

const reportFailure = () => showToast('PDF could not load');

export function PdfButton({ pdf: { url, state, onUnreadable } }: { pdf: NotationFile }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  function open() {
    if (state.status !== 'shown') return;
    if (Platform.OS === 'web') Linking.openURL(state.value).catch(reportFailure);
    // Expo Go lacks react-native-pdf, and other apps cannot read our copy.
    else if (isRunningInExpoGo()) Linking.openURL(url).catch(reportFailure);
    else setIsOpen(true);
  }

  function onError() {
    close();
    onUnreadable();
    reportFailure();
  }

  if ('retry' in state) return <Button label="Retry PDF" icon={FileText} onPress={state.retry} />;
  return (
    <>
      <Button label="PDF" icon={FileText} disabled={state.status !== 'shown'} onPress={open} />
      {isOpen && state.status === 'shown' && (
        <FullScreen label="Notation as PDF" onClose={close}>
          <PdfView uri={state.value} onError={onError} />
          <Toolbar>
            <Text variant="caption" tone="quiet" style={{ paddingLeft: GUTTER }}>
              Notation as PDF
            </Text>
            <IconButton label="Close PDF" icon={X} onPress={close} />
          </Toolbar>
        </FullScreen>
      )}
    </>
  );
}
