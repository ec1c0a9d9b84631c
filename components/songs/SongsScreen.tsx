import { Page } from '@/components/shared/Page';

import { SongBrowser } from './SongBrowser';

export function SongsScreen() {
  return (
    <Page title="Songs">
      <SongBrowser narrowing={null} />
    </Page>
  );
}
