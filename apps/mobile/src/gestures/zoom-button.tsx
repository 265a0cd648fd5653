import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { defineStrings } from '../i18n/index.ts';
import { IconButton } from '../ui/index.ts';
import type { Viewport } from './use-viewport.ts';

const useStrings = defineStrings('zoom', { en: { in: 'Zoom in', out: 'Zoom out' }, zh: { in: '放大', out: '缩小' } });

/** Zooms for whoever has only one finger free. */
export function ZoomButton({ viewport: { zoomed, toggleZoom } }: { viewport: Viewport }): ReactElement {
  const t = useStrings();
  return <IconButton icon={zoomed ? ZoomOut : ZoomIn} label={t(zoomed ? 'out' : 'in')} onPress={() => toggleZoom()} />;
}
