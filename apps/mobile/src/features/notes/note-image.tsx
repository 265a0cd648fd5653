import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePorts } from '../../ports/context.ts';
import { Banner, Card, onPaper } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

const RESERVED = { aspectRatio: 5 / 2 };

async function dataUriOf(response: Response): Promise<string> {
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  const blob = await response.blob();
  if (!blob.type.startsWith('image/')) throw new Error('Not an image');
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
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
  const [shape, setShape] = useState<{ aspectRatio: number; maxWidth?: number } | 'failed'>(RESERVED);
  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setShape({ aspectRatio: width / height, maxWidth: width }),
      () => setShape('failed'),
    );
  }, [uri]);

  if (shape === 'failed') return <Banner tone="muted" icon={ImageOff} message={`${t('imageFailed')} ${alt}`} />;
  return (
    <Card flush accessible role="img" aria-label={alt || t('image')} style={[styles.paper, shape]}>
      {uri ? <Image aria-hidden source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: onPaper.surface, width: '100%' },
});
