import Camera from 'lucide-react-native/icons/camera';
import Eraser from 'lucide-react-native/icons/eraser';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Card, Column, Icon, Row, Text } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

export const SLIDES = [
  { name: 'capture', icon: Camera },
  { name: 'redo', icon: Repeat },
  { name: 'grade', icon: ListChecks },
  { name: 'restore', icon: Eraser },
] as const;

/** What the video shows, for when it cannot be played. */
export function Slides(): ReactElement {
  const t = useStrings();
  return (
    <Column role="list">
      {SLIDES.map(({ name, icon }) => (
        <Card key={name} role="listitem">
          <Row gap="lg">
            <Icon glyph={icon} tone="accent" size={28} />
            <Column gap="xs" grow>
              <Text strong>{t(`${name}.title`)}</Text>
              <Text variant="small" tone="muted">
                {t(`${name}.body`)}
              </Text>
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
