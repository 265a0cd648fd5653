import type { Size } from '@notebook/domain';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePorts } from '../../ports/context.ts';
import { AspectBox, Banner, Card, onPaper } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

const RESERVED = { width: 5, height: 2 };

async function dataUriOf(response: Response): Promise<string> {
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  // On Android a fetched blob has no type.
  const type = response.headers.get('content-type')?.split(';')[0];
  if (!type?.startsWith('image/')) throw new Error('Not an image');
  return `data:${type};base64,${fromByteArray(new Uint8Array(await response.arrayBuffer()))}`;
}

/** A linked picture is kept like the note itself, so that it shows offline. Undefined while it is being fetched. */
function useKeptImage(uri: string): string | undefined {
  const ports = usePorts();
  const { data, isLoading } = useQuery({
    queryKey: ['note-image', uri.startsWith('https:') && uri],
    queryFn: async ({ signal }) => dataUriOf(await ports.fetch(uri, { signal })),
    enabled: uri.startsWith('https:'),
    staleTime: Number.POSITIVE_INFINITY,
    retry: false,
  });
  return isLoading ? undefined : (data ?? uri);
}

export function NoteImage({ uri: address, alt }: { uri: string; alt: string }): ReactElement {
  const t = useStrings();
  const uri = useKeptImage(address);
  const [size, setSize] = useState<Size | 'failed'>();
  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setSize({ width, height }),
      () => setSize('failed'),
    );
  }, [uri]);

  if (size === 'failed') return <Banner tone="muted" icon={ImageOff} message={`${t('imageFailed')} ${alt}`} />;
  return (
    <AspectBox size={size ?? RESERVED} style={{ alignSelf: 'center', maxWidth: size?.width }}>
      <Card flush accessible role="img" aria-label={alt || t('image')} style={[StyleSheet.absoluteFill, styles.paper]}>
        {uri ? <Image aria-hidden source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} /> : null}
      </Card>
    </AspectBox>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: onPaper.surface },
});
